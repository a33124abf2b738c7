import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

interface TabButtonProps {
  label: string;
  icon: IconName;
  accent: string;
  selected: boolean;
  /** Puts a dot on the icon, and is what a screen reader says for it. */
  mark?: string;
  onPress(): void;
  testID: string;
}

export function TabButton({ label, icon, accent, selected, mark, ...props }: TabButtonProps): ReactElement {
  const theme = useTheme();
  const size = selected ? 1 : 0.94;
  const [scale] = useState(() => new Animated.Value(size));
  useEffect(
    () => Animated.spring(scale, { toValue: size, useNativeDriver: Platform.OS !== 'web' }).start(),
    [scale, size],
  );
  return (
    <Touchable
      {...props}
      role="tab"
      aria-label={mark && `${label}, ${mark}`}
      aria-selected={selected}
      style={styles.tab}
    >
      <Animated.View
        style={[
          styles.pill,
          { transform: [{ scale }] },
          selected && { backgroundColor: accent + (theme.dark ? '33' : '21') },
        ]}
      >
        <Icon name={icon} size={24} color={selected ? accent : theme.muted} />
        {mark !== undefined && (
          <View
            style={[styles.mark, { backgroundColor: theme.danger, borderColor: theme.surface }]}
            testID="news-mark"
          />
        )}
      </Animated.View>
      <AppText variant="tiny" muted={!selected} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  mark: { position: 'absolute', top: 0, right: 6, width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
  pill: { width: 48, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
