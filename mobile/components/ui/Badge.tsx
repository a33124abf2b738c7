import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A status chip. */
export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactElement {
  const { fill, border, text } = useTheme().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="label" color={text} numberOfLines={1} testID={testID}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s + 2,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
