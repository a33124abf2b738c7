import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import type { TapRules } from './strayTaps';
import { Touchable } from './Touchable';

interface IconButtonProps extends TapRules {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  testID?: string;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH, height: MIN_TOUCH, alignItems: 'center', justifyContent: 'center' },
});
