import {
  reportSchema,
  VENUE_REPORT_REASONS,
  type VenueReportReason,
} from '@pickleball/core/moderation/schema';
import { VENUE_LIMITS } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInGate } from '@/components/account/SignInGate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { grow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { showSuccess } from '@/lib/toast';
import { useReportMutation } from '@/slices/moderationApi';
import { useVenueQuery } from '@/slices/venuesApi';
import { SendFailure } from './SendFailure';

export function ReportVenueScreen({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const header = {
    title: t('moderation.reportVenue'),
    backTo: `/map?venue=${encodeURIComponent(venueId)}`,
  } as const;
  const venue = useVenueQuery(venueId).data;
  const [report, { error: failure, isLoading }] = useReportMutation();
  const [isDone, finish] = useLeaveWhenDone(header.backTo);
  const [reason, setReason] = useState<VenueReportReason>();
  const [note, setNote] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const isTooLong = !reportSchema.shape.note.safeParse(note).success;

  async function send(): Promise<void> {
    setShowsErrors(true);
    if (!reason || isTooLong) return;
    if ((await report({ target: { kind: 'venue', id: venueId }, reason, note })).error) return;
    showSuccess(t('moderation.reportDone'));
    finish();
  }

  return (
    <SignInGate icon="flag" screen={header}>
      <Screen
        {...header}
        testID="venue-report"
        footer={
          <View style={[grow, { gap: SPACE.s }]}>
            <SendFailure failure={failure} />
            <Button
              large
              label={t('moderation.sendReport')}
              busy={isLoading}
              onPress={() => void send()}
              testID="send-report"
            />
          </View>
        }
      >
        <AppText variant="title" userText>
          {venue?.name ?? t('venues.venue')}
        </AppText>
        <View style={{ gap: SPACE.s }}>
          <FieldLabel>{t('moderation.reportAs')}</FieldLabel>
          <Row wrap>
            {VENUE_REPORT_REASONS.map((option) => (
              <Chip
                key={option}
                label={t(`moderation.reason_${option}`)}
                selected={option === reason}
                onPress={() => !isLoading && setReason(option)}
                testID={`report-${option}`}
              />
            ))}
          </Row>
          <FieldError text={showsErrors && !reason ? t('moderation.chooseReason') : undefined} />
        </View>
        <TextField
          label={t('venues.note')}
          multiline
          readOnly={isLoading}
          onChangeText={setNote}
          error={
            showsErrors && isTooLong ? t('common.tooLong', { limit: VENUE_LIMITS.noteLength }) : undefined
          }
          testID="report-note"
        />
        <DiscardGuard hasEntries={note !== ''} isDone={isDone} isSending={isLoading} />
      </Screen>
    </SignInGate>
  );
}
