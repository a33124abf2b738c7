import type { ReviewFields, VenueDetail } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Address } from '@/app/routes';
import { View } from 'react-native';
import { SignInGate } from '@/components/account/SignInGate';
import { DeleteReviewButton } from './DeleteReviewButton';
import { PhotoField } from './PhotoField';
import { SendFailure } from './SendFailure';
import { RatingField } from './Stars';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { useReviewDraft } from './useReviewDraft';
import { showSuccess } from '@/lib/toast';
import { useVenueToReviewQuery } from '@/slices/venuesApi';

const sheetOf = (venueId: string): Address => `/map?venue=${encodeURIComponent(venueId)}`;

function ReviewForm({
  venue,
  saved,
}: {
  venue: VenueDetail;
  saved: ReviewFields | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const draft = useReviewDraft(venue.id, saved);
  const [isDone, finish] = useLeaveWhenDone(sheetOf(venue.id));

  async function send(): Promise<void> {
    if (!(await draft.send())) return;
    showSuccess(t('venues.reviewSaved'));
    finish();
  }

  if (!draft.isLoaded) return null;
  return (
    <Screen
      title={t(saved ? 'venues.editReview' : 'venues.writeReview')}
      backTo={sheetOf(venue.id)}
      testID="review-form"
      footer={
        <View style={[grow, { gap: SPACE.s }]}>
          <SendFailure failure={draft.failure} photoNumber={draft.failedPhoto} />
          <Button
            large
            label={t(draft.failure ? 'common.retry' : saved ? 'common.save' : 'venues.postReview')}
            busy={draft.isBusy}
            onPress={() => void send()}
            testID="send-review"
          />
        </View>
      }
    >
      <AppText variant="title" userText>
        {venue.name}
      </AppText>
      <RatingField
        value={draft.rating}
        onChange={draft.setRating}
        disabled={draft.isBusy}
        error={draft.errors.rating}
      />
      <TextField
        label={t('venues.reviewText')}
        placeholder={t('venues.reviewHint')}
        multiline
        defaultValue={draft.text}
        readOnly={draft.isBusy}
        onChangeText={draft.setText}
        error={draft.errors.text}
        testID="review-text"
      />
      <PhotoField draft={draft} />
      <AppText variant="caption" muted>
        {t('venues.whoSees')}
      </AppText>
      {venue.canDeleteReview && (
        <DeleteReviewButton
          venueId={venue.id}
          disabled={draft.isBusy}
          onDeleted={() => {
            draft.discard();
            finish();
          }}
        />
      )}
      <DiscardGuard
        hasEntries={draft.isChanged}
        isDone={isDone}
        isSending={draft.isSaving}
        onDiscard={draft.discard}
      />
    </Screen>
  );
}

function LoadedReview({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useVenueToReviewQuery(venueId);
  const [, leave] = useLeaveWhenDone(sheetOf(venueId));
  // The form keeps the answer it started from, so that no later one disturbs the draft.
  const [detail, setDetail] = useState<typeof query.data>();
  if (!detail && query.data && !query.isFetching) setDetail(query.data);

  if (detail && detail.ownReview !== 'hidden') return <ReviewForm venue={detail} saved={detail.ownReview} />;
  return (
    <Screen title={t('venues.writeReview')} backTo={sheetOf(venueId)}>
      {detail ? (
        <>
          <Notice text={t('venues.error_review_hidden')} />
          {detail.canDeleteReview && <DeleteReviewButton venueId={venueId} onDeleted={leave} />}
        </>
      ) : (
        <QueryStatus query={{ ...query, data: undefined }} feature="venues" />
      )}
    </Screen>
  );
}

export function ReviewScreen({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon="star"
      reason={t('venues.signInToReview')}
      screen={{ title: t('venues.writeReview'), backTo: sheetOf(venueId) }}
    >
      <LoadedReview venueId={venueId} />
    </SignInGate>
  );
}
