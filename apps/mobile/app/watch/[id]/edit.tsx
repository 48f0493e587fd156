import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WatchEditor } from '@/features/watches';

export default function WatchEditorRoute(): ReactElement {
  return <WatchEditor watchId={useLocalSearchParams<{ id: string }>().id} />;
}
