import type { Listing } from '@haabaan/core/listing';
import { comparablePrice } from '@haabaan/core/money';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { Text } from '@/ui';
import { Part, Ruled } from './part';

type Step = Listing['priceHistory'][number];

/** In the later price's own period, so that a yearly rent changes by the year. */
function changeBetween(before: Step, after: Step): number {
  const monthly =
    comparablePrice(after.priceThb, after.rentPeriod) - comparablePrice(before.priceThb, before.rentPeriod);
  return Math.round(monthly / comparablePrice(1, after.rentPeriod));
}

export function PriceHistory({ history }: { history: Step[] }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const rows = history.map((step, index) => {
    const change = index > 0 ? changeBetween(history[index - 1]!, step) : 0;
    const note = change
      ? t(change < 0 ? 'detail.priceDown' : 'detail.priceUp', { amount: formats.baht(Math.abs(change)) })
      : index === 0 && t(history.length > 1 ? 'detail.firstPrice' : 'detail.samePrice');
    return (
      <Fragment key={index}>
        <Text variant="callout" tone="muted" className="grow">
          {formats.date(step.at)}
        </Text>
        <View className="ml-auto shrink items-end">
          <Text variant="callout" weight="semibold">
            {formats.price(step)}
          </Text>
          {!!note && (
            <Text variant="note" tone={change < 0 ? 'success' : change > 0 ? 'warning' : 'muted'}>
              {note}
            </Text>
          )}
        </View>
      </Fragment>
    );
  });
  return (
    <Part title={t('detail.priceHistory')}>
      <Ruled>{rows.reverse()}</Ruled>
    </Part>
  );
}
