import { cleanLine } from '@pickleball/core/common/text';
import { mapStartSchema, VENUE_LIMITS, venueRequestSchema } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInGate } from '@/components/account/SignInGate';
import { NearbyVenues } from './NearbyVenues';
import { SendFailure } from './SendFailure';
import { SpotPicker } from './SpotPicker';
import { venueKind } from './venueKind';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useFailure } from '@/hooks/useFailure';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { STREET_ZOOM, useMapCamera, type MapStart } from './useMapCamera';
import { errorCode } from '@/lib/apiErrors';
import { newId } from '@/lib/ids';
import { showSuccess } from '@/lib/toast';
import { useRequestVenueMutation } from '@/slices/venuesApi';

function RequestForm({ start }: { start?: MapStart }): ReactElement {
  const { t } = useTranslation();
  const camera = useMapCamera(start);
  const [requestVenue, { isLoading }] = useRequestVenueMutation();
  const [failure, setFailure] = useFailure();
  const [isDone, finish] = useLeaveWhenDone('/map');
  const [id, setId] = useState(newId);
  const [texts, setTexts] = useState({ name: '', address: '', note: '' });
  const [indoor, setIndoor] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);

  const parsed = venueRequestSchema.safeParse({ id, indoor, ...texts, ...camera.viewport.centre });
  const { view, centre } = camera.viewport;
  const isCloseEnough = view.zoom >= STREET_ZOOM;

  async function send(): Promise<void> {
    setShowsErrors(true);
    if (!parsed.data || !isCloseEnough) return;
    const { error } = await requestVenue(parsed.data);
    setFailure(error);
    if (errorCode(error) === 'request_already_sent') setId(newId());
    if (error) return;
    showSuccess(t('venues.requestSent'), t('venues.requestSentDetail'));
    finish();
  }

  function field(name: keyof typeof texts): Partial<TextFieldProps> {
    const isWrong = showsErrors && parsed.error?.issues.some(({ path }) => path[0] === name);
    const error =
      cleanLine(texts[name]) === ''
        ? t('common.required')
        : t('common.tooLong', { limit: VENUE_LIMITS[`${name}Length`] });
    return {
      onChangeText: (text) => setTexts((current) => ({ ...current, [name]: text })),
      readOnly: isLoading,
      error: isWrong ? error : undefined,
      testID: `request-${name}`,
    };
  }

  return (
    <Screen
      title={t('venues.requestVenue')}
      backTo="/map"
      scroll={false}
      testID="request-form"
      footer={
        <View style={[grow, { gap: SPACE.s }]}>
          {showsErrors && !isCloseEnough && (
            <Notice tone="error" text={t('venues.zoomCloser')} testID="zoom-closer" />
          )}
          <SendFailure failure={failure} />
          <Button
            large
            label={t(failure ? 'common.retry' : 'venues.sendRequest')}
            busy={isLoading}
            onPress={() => void send()}
            testID="send-request"
          />
        </View>
      }
    >
      <SpotPicker camera={camera}>
        <TextField label={t('venues.venueName')} {...field('name')} />
        {isCloseEnough && <NearbyVenues {...centre} />}
        <Segmented
          label={t('venues.kind')}
          options={[false, true].map((value) => ({
            value,
            label: t(venueKind(value).label),
            testID: value ? 'request-indoor' : 'request-outdoor',
          }))}
          value={indoor}
          onChange={(value) => !isLoading && setIndoor(value)}
        />
        <TextField label={t('venues.address')} {...field('address')} />
        <TextField label={t('venues.note')} multiline {...field('note')} />
      </SpotPicker>
      <DiscardGuard hasEntries={Object.values(texts).some(Boolean)} isDone={isDone} isSending={isLoading} />
    </Screen>
  );
}

export function RequestVenueScreen(view: { lat?: string; lng?: string; zoom?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon="location"
      reason={t('venues.signInToRequest')}
      screen={{ title: t('venues.requestVenue'), backTo: '/map' }}
    >
      <RequestForm start={mapStartSchema.safeParse(view).data} />
    </SignInGate>
  );
}
