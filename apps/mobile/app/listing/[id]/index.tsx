import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingScreen } from '@/features/detail';

export default function ListingRoute(): ReactElement {
  return <ListingScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
