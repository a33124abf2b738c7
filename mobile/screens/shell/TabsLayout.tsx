import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { ResetAtSignOut } from '@/components/account/ResetAtSignOut';
import { TabBar } from '@/components/tabbar/TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ResetAtSignOut>{children}</ResetAtSignOut>}
      screenOptions={{ headerShown: false }}
    />
  );
}
