import { BEDROOM_BANDS } from '@haabaan/core/pulse';
import { DEALS, hasBedrooms, HOME_TYPES } from '@haabaan/core/vocabulary';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Chip, Segmented } from '@/ui';
import { useViewing } from '../address';
import { usePhrases } from '../phrases';

interface RailProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
  disabled?: boolean;
}

function Choices<Value>({ label, values, chosen, nameOf, onChoose, disabled }: RailProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {values.map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={nameOf(value)}
          selected={value === chosen}
          disabled={disabled && value !== chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

export function DealChoice(): ReactElement {
  const t = useT();
  const [{ deal }, change] = useViewing();
  const options = DEALS.map((value) => ({ value, label: t(`home.${value}`) }));
  return <Segmented label={t('pulse.deal')} options={options} value={deal} onChange={(deal) => change({ deal })} />;
}

/** Type and bedrooms. On a phone each row scrolls sideways. */
export function SegmentChips(): ReactElement {
  const t = useT();
  const phrases = usePhrases();
  const desktop = useDesktop();
  const [{ type, bedrooms }, change] = useViewing();
  const rows = [
    <Choices
      key="type"
      label={t('pulse.type')}
      values={[null, ...HOME_TYPES]}
      chosen={type}
      nameOf={(each) => (each ? t(`home.${each}`) : t('pulse.allTypes'))}
      onChoose={(type) => change({ type })}
    />,
    <Choices
      key="bedrooms"
      label={t('pulse.bedrooms')}
      values={[null, ...BEDROOM_BANDS]}
      chosen={bedrooms}
      nameOf={(each) => (each === null ? t('pulse.anyBedrooms') : phrases.bedroomBand(each))}
      onChoose={(bedrooms) => change({ bedrooms })}
      disabled={type !== null && !hasBedrooms(type)}
    />,
  ];
  if (desktop) return <View className="-my-1 flex-row flex-wrap justify-between gap-x-6">{rows}</View>;
  return (
    <View className="-mx-4">
      {rows.map((row) => (
        <ScrollView
          key={row.key}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: 16 }}
        >
          {row}
        </ScrollView>
      ))}
    </View>
  );
}
