import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';

interface Props extends PropsWithChildren {
  title: string;
  width: number;
  onClose: () => void;
}

/** A centred panel over a veil. Escape, Android's back button and a press on the veil close it. */
export function Dialog({ title, width, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center p-6">
        <View
          className="absolute inset-0 bg-black/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className="max-h-full w-full overflow-hidden rounded-sheet border border-line bg-card"
          style={{ maxWidth: width }}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}
