import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { ResetAtSignOut } from './ResetAtSignOut';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ResetAtSignOut>{children}</ResetAtSignOut>}
      screenOptions={{ headerShown: false }}
    />
  );
}
