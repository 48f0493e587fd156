import { filterQuerySchema } from '@haabaan/core/filter-query';
import { filtersSchema, NO_FILTERS } from '@haabaan/core/filters';
import { MAX_WATCHES, type Watch } from '@haabaan/core/watches';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { describeFilters } from '@/features/filters';
import { useLanguage } from '@/i18n';
import { useWatches } from '../queries';
import { suggestedName } from '../summary';
import { WithoutWatch } from '../without-watch';
import { WatchForm } from './watch-form';

/** "Save as watch" hands over its filters in the address. A search for both deals leaves the member to choose one. */
function NewWatch(): ReactElement {
  const language = useLanguage();
  const filters = filterQuerySchema.safeParse(useLocalSearchParams()).data ?? NO_FILTERS;
  const name = suggestedName(filters, language);
  const blank = describeFilters(filters, language).length === 0;
  const full = (useWatches().data?.length ?? 0) >= MAX_WATCHES;
  return (
    <WatchForm start={{ name, notify: true, filters: blank ? { ...filters, deal: 'rent' } : filters }} full={full} />
  );
}

function StoredWatch({ watchId }: { watchId: string }): ReactElement {
  const list = useWatches();
  const found = list.data?.find(({ id }) => id === watchId);
  // The form outlives a deletion elsewhere or a session's end, so that nothing typed goes without a word.
  const [opened, setOpened] = useState<Watch>();
  if (found && found !== opened) setOpened(found);
  if (!opened) return <WithoutWatch list={list} />;
  const { name, notify } = opened;
  return <WatchForm watch={opened} start={{ name, notify, filters: filtersSchema.parse(opened) }} />;
}

export function WatchEditor({ watchId }: { watchId?: string }): ReactElement {
  return watchId ? <StoredWatch key={watchId} watchId={watchId} /> : <NewWatch />;
}
