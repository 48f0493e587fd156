import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabPill } from '@/features/shell';

export default function FiveTabs(): ReactElement {
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabPill {...props} />} />
  );
}
