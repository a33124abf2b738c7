import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The system's button, which App Review expects. It has no disabled or busy look, so ours stands in then. */
export function AppleButton(props: ButtonProps): ReactElement {
  const { dark } = useTheme();
  if (props.disabled) return <Button {...props} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.control}
      style={{ height: 56 }}
      onPress={props.onPress}
      testID={props.testID}
    />
  );
}
