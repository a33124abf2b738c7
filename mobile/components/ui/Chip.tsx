import type { ReactElement } from 'react';
import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  userText?: boolean;
  testID?: string;
}

export function Chip({ label, selected, icon, userText, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = selected ? theme.onPrimary : theme.text;
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        userText={userText}
        numberOfLines={2}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    minHeight: MIN_TOUCH,
    minWidth: MIN_TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  selected: { backgroundColor: theme.primary, borderColor: theme.primary },
  label: { flexShrink: 1 },
}));
