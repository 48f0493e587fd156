import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDesktop } from '@/lib';
import { colors, isLargeText, type ColorRole } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const KINDS = {
  primary: ['bg-action', 'ink'],
  secondary: ['bg-recess', 'ink'],
  quiet: ['', 'link'],
  danger: ['bg-danger-fill', 'ink'],
} as const;

interface Props extends TapProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  /** What gives way when text is large and the button shares a phone's row. */
  cramped?: 'icon' | 'label';
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  cramped,
  disabled,
  className,
  ...rest
}: Props): ReactElement {
  const [fill, tone] = KINDS[kind];
  const dropped = !useDesktop() && isLargeText() && icon ? cramped : undefined;
  return (
    <Tap
      aria-label={dropped === 'label' ? label : undefined}
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-1',
        small ? 'min-h-11 px-3' : 'min-h-12 px-5',
        fill,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && dropped !== 'icon' && <Icon name={icon} size={dropped ? 28 : 18} tone={tone} />
      )}
      {dropped !== 'label' && (
        <Text
          variant={small ? 'label' : 'callout'}
          weight="semibold"
          tone={tone}
          maxFontSizeMultiplier={1.6}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Tap>
  );
}

const DISCS = { plain: '', filled: 'bg-recess', overlay: 'bg-black/60', primary: 'bg-action' };

interface DiscProps extends TapProps {
  icon: IconName;
  label: string;
  kind?: keyof typeof DISCS;
  tone?: ColorRole;
}

/** A round button with an icon. `overlay` is for use over a photo. */
export function IconButton({
  icon,
  label,
  kind = 'plain',
  tone,
  className,
  children,
  ...rest
}: DiscProps): ReactElement {
  return (
    <Tap
      {...rest}
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', DISCS[kind], className)}
    >
      <Icon name={icon} size={22} tone={tone} />
      {children}
    </Tap>
  );
}
