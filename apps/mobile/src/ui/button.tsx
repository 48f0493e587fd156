import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorRole } from '@/theme';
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
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  className,
  ...rest
}: Props): ReactElement {
  const [fill, tone] = KINDS[kind];
  return (
    <Tap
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
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant={small ? 'label' : 'callout'} weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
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
