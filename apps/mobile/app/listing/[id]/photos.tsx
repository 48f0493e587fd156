import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotosScreen } from '@/features/detail';

export default function PhotosRoute(): ReactElement {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  return <PhotosScreen id={id} at={at} />;
}
