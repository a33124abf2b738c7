import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SPACE } from '@/constants/theme';

/** An instant, or why what was typed names none. */
export type PickedTime = number | 'incomplete' | 'skipped';

export interface DateTimeFieldProps {
  label: string;
  value: PickedTime;
  onChange(value: PickedTime): void;
  error?: string;
  testID: string;
}

/** The label and error around each platform's picker. */
export function DateTimeFrame({
  label,
  error,
  children,
}: Pick<DateTimeFieldProps, 'label' | 'error'> & { children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: SPACE.xs }}>
      <FieldLabel>{label}</FieldLabel>
      {children}
      <FieldError text={error} />
    </View>
  );
}
