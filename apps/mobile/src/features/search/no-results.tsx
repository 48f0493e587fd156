import { NO_FILTERS } from '@haabaan/core/filters';
import { useEffect, type ReactElement } from 'react';
import { describeFilters, type FieldsProps } from '@/features/filters';
import { useLanguage, useT } from '@/i18n';
import { Blank } from '@/ui';
import { useMatchCount } from './results';

const ALL_OF = { rent: { ...NO_FILTERS, deal: 'rent' }, sale: { ...NO_FILTERS, deal: 'sale' } } as const;

interface Props extends FieldsProps {
  /** The deal is only the default, so it gives way to the other if all the homes are there. */
  yielding: boolean;
}

export function NoResults({ filters, onChange, yielding }: Props): ReactElement {
  const t = useT();
  const { deal } = filters;
  const narrowed = describeFilters({ ...filters, deal: null }, useLanguage()).length > 0;
  const otherDeal = deal === 'rent' ? 'sale' : 'rent';
  const count = useMatchCount(ALL_OF[otherDeal], !!deal && !narrowed);
  const due = yielding && !!count;
  useEffect(() => {
    if (due) onChange(ALL_OF[otherDeal]);
  }, [due, otherDeal, onChange]);

  if (narrowed) {
    const action = { label: t('search.clear'), onPress: () => onChange({ ...NO_FILTERS, deal }) };
    return <Blank icon="search-outline" title={t('search.none')} message={t('search.noneHint')} action={action} />;
  }
  return (
    <Blank
      icon="home-outline"
      title={t(deal ? `search.none_${deal}` : 'search.noneYet')}
      message={t('search.noneYetHint')}
      action={
        count
          ? { label: t(`search.see_${otherDeal}`, { count }), onPress: () => onChange(ALL_OF[otherDeal]) }
          : undefined
      }
    />
  );
}
