import { calendarEventOf, googleCalendarUrl } from '@pickleball/core/plans/calendarEvent';
import type { Plan } from '@pickleball/core/plans/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { addToCalendar } from '@/lib/calendar';
import { showError, showSuccess } from '@/lib/toast';

export function CalendarButtons({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const [isDenied, setDenied] = useState(false);
  const event = calendarEventOf(plan);
  const showFailure = (): void => showError(t('plans.calendarFailed'));

  async function add(): Promise<void> {
    const outcome = await addToCalendar(event);
    setDenied(outcome === 'denied');
    if (outcome === 'saved') showSuccess(t('plans.calendarSaved'));
  }

  return (
    <View style={{ gap: SPACE.s }}>
      <Button
        variant="soft"
        icon="calendar"
        label={t('plans.addToCalendar')}
        onPress={() => void add().catch(showFailure)}
        testID="add-to-calendar"
      />
      {isDenied && (
        <>
          <Notice text={t('plans.calendarDenied')} testID="calendar-denied" />
          <Button
            variant="outline"
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
            testID="open-settings"
          />
        </>
      )}
      <Button
        variant="text"
        icon="open-outline"
        label={t('plans.googleCalendar')}
        onPress={() => void Linking.openURL(googleCalendarUrl(event)).catch(showFailure)}
        testID="google-calendar"
      />
    </View>
  );
}
