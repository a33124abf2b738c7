import { cleanLine } from '@pickleball/core/common/text';
import { draftOf, movesVenue, parseDraft } from '@pickleball/core/moderation/venueEdit';
import { VENUE_LIMITS, type Venue } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SignInGate } from '@/components/account/SignInGate';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { QueryStatus } from '@/components/network/QueryStatus';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useFailure } from '@/hooks/useFailure';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { errorMessage } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';
import { SpotPicker } from '@/screens/venues/SpotPicker';
import { STREET_ZOOM, useMapCamera, WHOLE_WORLD } from '@/screens/venues/useMapCamera';
import { venueKind } from '@/screens/venues/venueKind';
import { useEditVenueMutation, useVenueToEditQuery } from '@/slices/moderationApi';
import { MergeButton, RemoveButton } from './VenueRulings';

const BUILDING_ZOOM = 17;

function VenueForm({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const camera = useMapCamera({ ...venue, zoom: BUILDING_ZOOM });
  const [editVenue] = useEditVenueMutation();
  const [isDone, finish] = useLeaveWhenDone('/map');
  const saved = draftOf(venue);
  const [draft, setDraft] = useState(saved);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useFailure();

  const { centre, view } = camera.viewport;
  const isMoved = camera.viewport !== WHOLE_WORLD && movesVenue(venue, centre);
  const isTooFar = isMoved && view.zoom < STREET_ZOOM;
  const parsed = parseDraft(draft, isMoved ? centre : venue);

  async function send(request: Promise<{ error?: unknown }>, success: string): Promise<void> {
    setBusy(true);
    const { error } = await request;
    setBusy(false);
    setFailure(error);
    if (error) return;
    showSuccess(success);
    finish();
  }

  function save(): void {
    setShowsErrors(true);
    if (parsed.data && !isTooFar)
      void send(editVenue({ ...parsed.data, id: venue.id }), t('moderation.venueSaved'));
  }

  const errors = {
    name:
      cleanLine(draft.name) === ''
        ? t('common.required')
        : t('common.tooLong', { limit: VENUE_LIMITS.nameLength }),
    address: t('common.tooLong', { limit: VENUE_LIMITS.addressLength }),
    courtsCount: t('moderation.courtsRange', { limit: VENUE_LIMITS.courts }),
  };
  const field = (name: keyof typeof errors): Partial<TextFieldProps> => ({
    defaultValue: saved[name],
    onChangeText: (text) => setDraft((current) => ({ ...current, [name]: text })),
    readOnly: isBusy,
    error:
      showsErrors && parsed.error?.issues.some(({ path }) => path[0] === name) ? errors[name] : undefined,
    testID: `edit-${name}`,
  });
  // The field at fault may be scrolled out of sight.
  const mistake = isTooFar ? t('venues.zoomCloser') : parsed.error && t('moderation.checkFields');
  const problem = (showsErrors && mistake) || (Boolean(failure) && errorMessage(failure, 'moderation'));

  return (
    <Screen
      title={t('moderation.editVenue')}
      backTo="/map"
      scroll={false}
      testID="venue-editor"
      footer={
        <View style={[grow, { gap: SPACE.s }]}>
          {problem ? <Notice tone="error" text={problem} testID="venue-not-saved" /> : <OfflineBanner />}
          <Row>
            <RemoveButton venue={venue} disabled={isBusy} send={send} />
            <MergeButton venue={venue} disabled={isBusy} send={send} />
            <Button label={t('common.save')} busy={isBusy} onPress={save} style={grow} testID="save-venue" />
          </Row>
        </View>
      }
    >
      <SpotPicker camera={camera}>
        <TextField label={t('venues.venueName')} {...field('name')} />
        <TextField label={t('venues.address')} {...field('address')} />
        <Segmented
          label={t('venues.kind')}
          options={[false, true].map((value) => ({ value, label: t(venueKind(value).label) }))}
          value={draft.indoor}
          onChange={(indoor) => !isBusy && setDraft({ ...draft, indoor })}
        />
        <TextField label={t('moderation.courtsCount')} inputMode="numeric" {...field('courtsCount')} />
      </SpotPicker>
      <DiscardGuard hasEntries={isMoved || !shallowEqual(draft, saved)} isDone={isDone} isSending={isBusy} />
    </Screen>
  );
}

function LoadedVenue({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useVenueToEditQuery(venueId);
  // The form keeps the answer it started from, so that no later one disturbs the draft.
  const [venue, setVenue] = useState<Venue>();
  if (!venue && query.data) setVenue(query.data);

  if (venue) return <VenueForm venue={venue} />;
  return (
    <Screen title={t('moderation.editVenue')} backTo="/map">
      <QueryStatus query={query} feature="venues" />
    </Screen>
  );
}

export function EditVenueScreen({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate icon="shield-checkmark" screen={{ title: t('moderation.editVenue'), backTo: '/map' }}>
      <LoadedVenue venueId={venueId} />
    </SignInGate>
  );
}
