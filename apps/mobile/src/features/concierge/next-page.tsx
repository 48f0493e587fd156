import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useOnline } from '@/lib';
import { Button } from '@/ui';

export function NextPageButton({
  query,
  label,
}: {
  query: UseInfiniteQueryResult;
  label: string;
}): ReactElement | null {
  const online = useOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      kind="quiet"
      label={label}
      disabled={!online}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
