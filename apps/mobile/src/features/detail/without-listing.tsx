import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CallFailure } from '@/api/client';
import { useT } from '@/i18n';
import { Blank, Loading, RetryRow, Screen } from '@/ui';

/** What a link shows while its listing loads, or when it cannot. */
export function WithoutListing({ query }: { query: UseQueryResult }): ReactElement {
  const t = useT();
  const { error } = query;
  let content = <Loading />;
  if (error instanceof CallFailure && (error.status === 404 || error.status === 400)) {
    const action = { label: t('detail.browse'), href: '/' };
    content = (
      <Blank icon="home-outline" title={t('detail.notFound')} message={t('detail.notFoundHint')} action={action} />
    );
  } else if (error && !query.isFetching) content = <RetryRow onRetry={query.refetch} className="m-4" />;
  return (
    <Screen back title={t('detail.listing')}>
      {content}
    </Screen>
  );
}
