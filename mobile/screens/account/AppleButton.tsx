import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';

/** Only iOS has Apple's own button. */
export function AppleButton(props: ButtonProps): ReactElement {
  return <Button {...props} />;
}
