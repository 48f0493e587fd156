import type { BangkokDay } from '@haabaan/core/calendar';
import type { PulseWeek } from '@haabaan/core/pulse';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { textScale } from '@/theme';
import { Icon, IconButton, Notice, Row, Sheet, Tap, Text } from '@/ui';
import { usePhrases } from './phrases';

interface Props {
  /** Newest first. */
  weeks: PulseWeek[];
  week: BangkokDay;
  /** Gives no day for the latest week. */
  onChange: (week: BangkokDay | undefined) => void;
}

export function WeekPicker({ weeks, week, onChange }: Props): ReactElement {
  const t = useT();
  const { weekRange } = usePhrases();
  const desktop = useDesktop();
  const [open, setOpen] = useState(false);
  const choose = (chosen: PulseWeek): void => {
    setOpen(false);
    onChange(chosen === weeks[0] ? undefined : chosen.week);
  };
  const step = (direction: 'back' | 'forward', label: string, to?: PulseWeek): ReactElement => (
    <IconButton icon={`chevron-${direction}`} label={label} disabled={!to} onPress={() => choose(to!)} />
  );
  const earlier = weeks.find((each) => each.week < week);
  const later = weeks.filter((each) => each.week > week).at(-1);
  return (
    <View className="flex-row items-center rounded-full bg-card" style={desktop && { width: 160 + 180 * textScale() }}>
      {step('back', t('pulse.earlierWeek'), earlier)}
      <Tap
        aria-label={t('pulse.chooseWeek', { range: weekRange(week) })}
        aria-haspopup="dialog"
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-full"
        onPress={() => setOpen(true)}
      >
        <Icon name="calendar-outline" size={16} tone="link" />
        <Text variant="label" weight="semibold" className="shrink text-center">
          {weekRange(week)}
        </Text>
      </Tap>
      {step('forward', t('pulse.laterWeek'), later)}
      <Sheet open={open} onClose={() => setOpen(false)} title={t('pulse.week')}>
        <View role="radiogroup" aria-label={t('pulse.week')} className="-mx-4">
          {weeks.map((each, index) => (
            <Row
              key={each.week}
              role="radio"
              aria-checked={each.week === week}
              label={weekRange(each.week)}
              detail={[index === 0 && t('pulse.latest'), each.coverage !== 'full' && t(`pulse.${each.coverage}`)]
                .filter(Boolean)
                .join(' · ')}
              trailing={each.week === week ? <Icon name="checkmark" tone="link" /> : null}
              onPress={() => choose(each)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

export function CoverageNotice({ weeks, week }: Omit<Props, 'onChange'>): ReactElement | null {
  const t = useT();
  const coverage = weeks.find((each) => each.week === week)?.coverage ?? 'gap';
  if (coverage === 'full') return null;
  return <Notice kind="warning" icon="warning-outline" message={t(`pulse.${coverage}Notice`)} />;
}
