import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchesScreen } from '@/features/watches';

export default function MatchesRoute(): ReactElement {
  return <MatchesScreen watchId={useLocalSearchParams<{ id: string }>().id} />;
}
