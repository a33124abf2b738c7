import { isUnseenPlanNews } from '@pickleball/core/notifications/news';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTENT_WIDTH, TAB_ACCENTS } from '@/constants/theme';
import { useStoredValue } from '@/hooks/useStoredValue';
import { themedStyles } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';
import { HELD_NEWS } from '@/slices/notificationsApi';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'score', icon: 'pickleball', accent: TAB_ACCENTS[0] },
  { name: 'sessions', icon: 'people', accent: TAB_ACCENTS[1] },
  { name: 'plans', icon: 'calendar', accent: TAB_ACCENTS[2] },
  { name: 'map', icon: 'map', accent: TAB_ACCENTS[3] },
  { name: 'me', icon: 'person', accent: TAB_ACCENTS[4] },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasPlanNews = useStoredValue(HELD_NEWS).value.some(isUnseenPlanNews);
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <LinearGradient colors={TAB_ACCENTS} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.line} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, accent }) => (
          <TabButton
            key={name}
            label={t(`common.tab_${name}`)}
            icon={name === current ? icon : `${icon}-outline`}
            accent={accent}
            selected={name === current}
            mark={name === 'plans' && hasPlanNews ? t('plans.news') : undefined}
            testID={`tab-${name}`}
            onPress={() => {
              playHaptic('selection');
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { backgroundColor: theme.surface, boxShadow: '0 -3px 10px rgba(0,0,0,0.06)' },
  line: { height: 2 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
}));
