import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/tabbar/TabBar';

export function TabsLayout(): ReactElement {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
