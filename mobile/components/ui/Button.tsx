import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH, RADIUS, SPACE, type Theme, type Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { TapRules } from './strayTaps';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: (theme) => ({ fill: theme.primary, border: theme.primary, text: theme.onPrimary }),
  soft: (theme) => theme.tints.info,
  outline: (theme) => ({ fill: theme.card, border: theme.border, text: theme.text }),
  text: (theme) => ({ fill: 'transparent', border: 'transparent', text: theme.tints.info.text }),
  warning: (theme) => theme.tints.warning,
  danger: (theme) => theme.tints.error,
} satisfies Record<string, (theme: Theme) => Tint>;

export interface ButtonProps extends TapRules {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  large,
  disabled,
  busy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, border, text } = VARIANTS[variant](useTheme());
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, large && styles.large, { backgroundColor: fill, borderColor: border }, style]}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} size={large ? 22 : 18} />
      )}
      <AppText variant={large ? 'heading' : 'strong'} color={text} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  large: { minHeight: 56 },
  label: { flexShrink: 1 },
});
