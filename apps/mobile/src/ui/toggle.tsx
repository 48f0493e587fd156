import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from './tap';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** An on/off switch. React Native's own is 20 high on the website, too small for a thumb. */
export function Toggle({ label, value, onChange, disabled }: Props): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="h-11 justify-center rounded-full"
    >
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-1',
          value ? 'items-end bg-action' : 'items-start bg-outline',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-ink" />
      </View>
    </Tap>
  );
}
