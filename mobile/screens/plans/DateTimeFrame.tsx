import type { PickedTime } from '@pickleball/core/plans/draft';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SPACE } from '@/constants/theme';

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
