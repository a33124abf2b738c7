import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" muted>
      {children}
    </AppText>
  );
}
