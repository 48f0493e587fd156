import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { mark } from './mark';

interface Props extends PropsWithChildren {
  title: string;
  width: number;
  onClose: () => void;
  /** At the foot of the window, in a sheet's shape. */
  docked?: boolean;
}

// The website's modal holds the focus only once its own fade has ended, so there the style sheet fades it.
const FADE = Platform.OS === 'web' ? 'none' : 'fade';

/** A centred panel over a veil. Escape, Android's back button and a press on the veil close it. */
export function Dialog({ title, width, onClose, docked, children }: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent animationType={FADE} aria-label={title} onRequestClose={onClose}>
      <View
        {...mark('dialog')}
        className={clsx('flex-1 items-center', docked ? 'justify-end pt-16' : 'justify-center p-6')}
      >
        <View
          className="absolute inset-0 bg-black/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className={clsx(
            'max-h-full w-full overflow-hidden bg-card',
            docked ? 'rounded-t-sheet pt-4' : 'rounded-sheet border border-line',
          )}
          style={!docked && { maxWidth: width }}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}
