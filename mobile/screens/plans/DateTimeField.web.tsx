import { timestampSchema } from '@pickleball/core/common/schema';
import type { PickedTime } from '@pickleball/core/plans/draft';
import dayjs from 'dayjs';
import { useEffect, useRef, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatMoment } from '@/lib/planText';
import { DateTimeFrame, type DateTimeFieldProps } from './DateTimeFrame';

function toWallClock(time: number): string {
  return dayjs(time).locale('en').format('YYYY-MM-DD[T]HH:mm');
}

/** A time that the clocks pass twice is the first. One they skip comes back from `Date` as another. */
function fromWallClock(text: string): PickedTime {
  const time = new Date(text).getTime();
  if (!timestampSchema.safeParse(time).success) return 'incomplete';
  return toWallClock(time) === text ? time : 'skipped';
}

/** The browser's own picker. It is written to only when the value changes from outside, so typing is left alone. */
export function DateTimeField({ label, value, onChange, error, testID }: DateTimeFieldProps): ReactElement {
  const theme = useTheme();
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (input.current && typeof value === 'number' && input.current.value !== toWallClock(value))
      input.current.value = toWallClock(value);
  }, [value]);
  return (
    <DateTimeFrame label={label} error={error}>
      <input
        ref={input}
        type="datetime-local"
        max="9998-12-31T23:59"
        aria-label={label}
        aria-invalid={Boolean(error)}
        data-testid={testID}
        onChange={({ target }) => onChange(fromWallClock(target.value))}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 48,
          paddingInline: SPACE.m,
          font: '16px system-ui, sans-serif',
          color: theme.text,
          colorScheme: theme.dark ? 'dark' : 'light',
          backgroundColor: theme.field,
          border: `1px solid ${error ? theme.danger : theme.border}`,
          borderRadius: RADIUS.control,
        }}
      />
      {/* A page cannot choose the picker's language, and 03/04 reads two ways. */}
      {typeof value === 'number' && (
        <AppText variant="caption" muted testID={`${testID}-reading`}>
          {formatMoment(value)}
        </AppText>
      )}
    </DateTimeFrame>
  );
}
