import type { Translate } from '@/i18n';

const threeFigures = (amount: number): number => Number(amount.toPrecision(3));

/** A price short enough for a pin: 25K, 5.49M. */
export function pinPrice(baht: number, t: Translate): string {
  const rounded = threeFigures(baht);
  if (rounded >= 1e6) return t('map.millions', { amount: threeFigures(rounded / 1e6) });
  return rounded >= 1e3 ? t('map.thousands', { amount: threeFigures(rounded / 1e3) }) : String(baht);
}
