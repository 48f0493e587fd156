import { filtersSchema } from '@haabaan/core/filters';
import { withSeparators } from '@haabaan/core/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Field, FieldError } from '@/ui';
import { Group, type FieldsProps } from './choices';
import { readTypedPrice } from './typed-price';

interface Props {
  label: string;
  value: number | null;
  invalid: boolean;
  onChange: (value: number | null) => void;
}

function PriceField({ label, value, invalid, onChange }: Props): ReactElement {
  const t = useT();
  // What was typed stays as typed, so the caret never jumps. Separators come when the field is left.
  const [typed, setTyped] = useState('');
  const tidy = value === null || Number.isNaN(value) ? '' : withSeparators(value);
  return (
    <Field
      label={label}
      className="flex-1"
      inputMode="numeric"
      maxLength={20}
      placeholder={t('filters.noLimit')}
      invalid={invalid}
      value={Object.is(readTypedPrice(typed), value) ? typed : tidy}
      onBlur={() => !Number.isNaN(value) && setTyped(tidy)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readTypedPrice(text));
      }}
    />
  );
}

export function PriceFields({ filters, onChange }: FieldsProps): ReactElement {
  const t = useT();
  const { priceMin, priceMax } = filters;
  const issues = filtersSchema.safeParse({ priceMin, priceMax }).error?.issues ?? [];
  return (
    <Group title={t(filters.deal === 'rent' ? 'filters.monthlyPrice' : 'filters.price')}>
      <View className="w-full gap-1.5">
        <View className="flex-row gap-3">
          {(['priceMin', 'priceMax'] as const).map((bound) => (
            <PriceField
              key={bound}
              label={t(`filters.${bound}`)}
              value={filters[bound] ?? null}
              invalid={issues.some((issue) => issue.path[0] === bound)}
              onChange={(price) => onChange({ ...filters, [bound]: price })}
            />
          ))}
        </View>
        {issues[0] && (
          <FieldError message={t(issues[0].code === 'custom' ? 'filters.priceOrder' : 'filters.priceUnreadable')} />
        )}
      </View>
    </Group>
  );
}
