import { createElement, useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { scriptOnDemand } from '@/lib';
import { onDemand } from '../on-demand';

/** Long enough for the first cards and photos to have the connection to themselves. */
const FETCH_AHEAD_MS = 2000;

const script = scriptOnDemand(() => import('./parts'));

export function GestureRoot(props: ViewProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(script.fetch, FETCH_AHEAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return createElement(View, props);
}

export const useGestureParts = (wanted = true): typeof import('./parts') | undefined =>
  script.useFetched(wanted).exports;

export const PhotoViewer = onDemand(async () => (await import('./parts')).PhotoViewer);
