import { onDemand } from '@/ui';

// The form library stays out of the first screen's script.
export const WatchEditor = onDemand(async () => (await import('./watch-editor')).WatchEditor);
