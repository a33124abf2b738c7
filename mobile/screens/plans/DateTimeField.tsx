import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { MIN_TOUCH } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { currentLanguage } from '@/lib/i18n';
import { DateTimeFrame, type DateTimeFieldProps } from './DateTimeFrame';

/** Android has no picker for both at once. */
const ANDROID_PARTS = [
  { mode: 'date', format: 'll', icon: 'calendar-outline' },
  { mode: 'time', format: 'LT', icon: 'time-outline' },
] as const;

/** The system's pickers only ever give an instant. */
export function DateTimeField({ label, value, onChange, error, testID }: DateTimeFieldProps): ReactElement {
  const theme = useTheme();
  const picker = {
    value: new Date(value),
    onValueChange: (_event: unknown, picked: Date): void => onChange(picked.getTime()),
  };
  return (
    <DateTimeFrame label={label} error={error}>
      <Row style={{ minHeight: MIN_TOUCH }}>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode="datetime"
            display="compact"
            locale={currentLanguage()}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.primary}
            accessibilityLabel={label}
            testID={testID}
          />
        ) : (
          ANDROID_PARTS.map(({ mode, format, icon }) => (
            <Button
              key={mode}
              variant="outline"
              icon={icon}
              label={dayjs(value).format(format)}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
              style={grow}
              testID={`${testID}-${mode}`}
            />
          ))
        )}
      </Row>
    </DateTimeFrame>
  );
}
