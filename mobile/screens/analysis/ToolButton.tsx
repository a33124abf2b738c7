import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BoardText } from '@/screens/scoring/board/BoardText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { TapRules } from '@/components/ui/strayTaps';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ToolButtonProps extends TapRules {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Makes the button a switch. */
  on?: boolean;
  disabled?: boolean;
  userText?: boolean;
  testID: string;
}

/** One of the buttons beside the court, which share their row or column equally. */
export function ToolButton({
  icon,
  label,
  tone = 'neutral',
  on,
  userText,
  ...props
}: ToolButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, border, text } = on
    ? { fill: theme.primary, border: theme.primary, text: theme.onPrimary }
    : theme.tints[tone];
  return (
    <Touchable
      {...props}
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={22} color={text} />
      <BoardText size={12} numberOfLines={2} centered color={text} userText={userText} style={styles.label}>
        {label}
      </BoardText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  label: { maxWidth: '100%' },
});
