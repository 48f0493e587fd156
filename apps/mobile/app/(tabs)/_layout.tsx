import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabPill, useBuried } from '@/features/shell';

export default function FiveTabs(): ReactElement {
  const buried = useBuried(useRoute().key);
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <>{!buried && children}</>}
      tabBar={(props) => !buried && <TabPill {...props} />}
    />
  );
}
