import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { grow } from './Row';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): void;
  /** Makes the row a switch. */
  on?: boolean;
  once?: boolean;
  disabled?: boolean;
  userText?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  testID?: string;
}

export function MenuRow({
  icon,
  title,
  detail,
  on,
  userText,
  trailing,
  ...props
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable {...props} role={on === undefined ? 'button' : 'switch'} aria-checked={on} style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} size={22} color={theme.tints.info.text} />
      </View>
      <View style={grow}>
        <AppText variant="strong" userText={userText}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" muted>
            {detail}
          </AppText>
        )}
      </View>
      {on === undefined ? (
        (trailing ?? <Icon name="chevron-forward" color={theme.muted} />)
      ) : (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.s + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tints.info.fill,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    alignItems: 'flex-start',
    backgroundColor: theme.muted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.primary },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: theme.card },
}));
