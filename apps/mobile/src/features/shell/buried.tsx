import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

const TABS_ROUTE = '(tabs)';
const PAGES_KEPT = 5;

/**
 * Whether a page of the root stack can be taken down until Back reaches it. The stack grows with every link followed,
 * which keeps the browser's history true, so only the latest tabs and the latest few other pages stay drawn.
 */
export function useBuried(key: string): boolean {
  return useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === key);
    const above = index < 0 ? [] : routes.slice(index + 1);
    return routes[index]?.name === TABS_ROUTE
      ? above.some(({ name }) => name === TABS_ROUTE)
      : above.length >= PAGES_KEPT;
  });
}

/** The stack's `screenLayout`. The tabs' navigator stays, to remember its tab, and takes its own screens down. */
export function keepRecent({
  route,
  children,
}: {
  route: { key: string; name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === TABS_ROUTE ? children : <UnlessBuried routeKey={route.key}>{children}</UnlessBuried>;
}

function UnlessBuried({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  return useBuried(routeKey) ? null : children;
}
