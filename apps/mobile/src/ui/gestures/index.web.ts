import { createElement, useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

type Parts = typeof import('./parts');

/** Long enough for the first cards and photos to have the connection to themselves. */
const FETCH_AHEAD_MS = 2000;

const useFetched = create<{ parts?: Parts | null }>(() => ({}));
const fetchParts = (): Promise<void> => import('./parts').then((parts) => useFetched.setState({ parts }));

export function GestureRoot(props: ViewProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => fetchParts().catch(() => {}), FETCH_AHEAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return createElement(View, props);
}

export function useGestureParts(wanted = true): Parts | null | undefined {
  const { parts } = useFetched();
  useEffect(() => {
    if (wanted && parts === undefined) fetchParts().catch(() => useFetched.setState({ parts: null }));
  }, [wanted, parts]);
  return parts;
}
