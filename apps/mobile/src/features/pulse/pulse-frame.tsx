import { mondayOf, type BangkokDay } from '@haabaan/core/calendar';
import type { Pulse } from '@haabaan/core/pulse';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Blank, Loading, RetryRow } from '@/ui';
import { useViewing } from './address';
import { CoverageNotice, WeekPicker } from './week-picker';

export type BuiltPulse = Pulse & { week: BangkokDay };

interface Props {
  query: UseQueryResult<Pulse>;
  /** Beside the week picker on a desktop, and under it on a phone. */
  controls: ReactNode;
  /** Controls that take a row of their own. */
  below?: ReactNode;
  children: (pulse: BuiltPulse) => ReactNode;
}

/** The week picker and every state short of figures. The controls outlast a failed week, so there is a way back. */
export function PulseFrame({ query, controls, below, children }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const desktop = useDesktop();
  const [viewing, change] = useViewing();
  const known = useRef(query.data);
  known.current = query.data ?? known.current;

  const retry = query.isError && <RetryRow onRetry={query.refetch} />;
  if (!known.current) return retry || <Loading />;
  const { weeks, nextPulseOn } = known.current;
  if (!weeks[0]) {
    const message = t('pulse.firstMessage', { date: formats.date(nextPulseOn) });
    return <Blank icon="pulse" title={t('pulse.firstTitle')} message={message} />;
  }

  // Offline, the placeholder would stay for good under another week's name.
  const pulse = query.isPlaceholderData && query.isPaused ? undefined : (query.data as BuiltPulse | undefined);
  const week = viewing.week ? mondayOf(viewing.week) : weeks[0].week;
  return (
    <View className="grow gap-4">
      <View className={desktop ? 'flex-row items-center gap-4' : 'gap-1'}>
        <WeekPicker weeks={weeks} week={week} onChange={(week) => change({ week })} />
        <View className={desktop ? 'flex-1' : '-mb-2'}>{controls}</View>
      </View>
      {below}
      <CoverageNotice weeks={weeks} week={week} />
      {retry}
      {pulse ? (
        <View aria-busy={query.isPlaceholderData} className="gap-4">
          {children(pulse)}
        </View>
      ) : (
        !retry && <Loading />
      )}
    </View>
  );
}
