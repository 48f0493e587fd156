import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { colors, isLargeText } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BlankProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress?: () => void; href?: string; disabled?: boolean };
}

/** What an empty screen shows: a title, one sentence and one button. */
export function Blank({ icon, title, message, action }: BlankProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={28} tone="muted" />
      </View>
      <Text variant="heading" level={2} className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="callout" tone="muted" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}

/** Stands in for data that has not come. Offline it says so instead of spinning. */
export function Loading(): ReactElement {
  const t = useT();
  if (!useOnline()) return <Blank icon="cloud-offline-outline" title={t('common.needsConnection')} />;
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    </View>
  );
}

const NOTICES = {
  info: ['bg-card', 'muted'],
  warning: ['bg-warning-tint', 'warning'],
  danger: ['bg-danger-tint', 'danger'],
} as const;

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  kind?: keyof typeof NOTICES;
  className?: string;
}

/** A line of explanation, with room for one small button. */
export function Notice({ icon, message, kind = 'info', className, children }: NoticeProps): ReactElement {
  const [fill, tone] = NOTICES[kind];
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-control py-1.5 pl-4 pr-2',
        fill,
        className,
      )}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" className={clsx('flex-1 py-1.5', isLargeText() && 'min-w-[70%]')}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function RetryRow({
  onRetry,
  message,
  className,
}: {
  onRetry: () => unknown;
  message?: string;
  className?: string;
}): ReactElement {
  const t = useT();
  const online = useOnline();
  return (
    <View role="alert" className={className}>
      <Notice icon="alert-circle-outline" message={message ?? t('common.failed')}>
        <Button
          small
          kind="quiet"
          icon="refresh"
          label={t('common.retry')}
          disabled={!online}
          onPress={() => void onRetry()}
        />
      </Notice>
    </View>
  );
}
