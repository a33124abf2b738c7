import type { Venue, VenueDetail } from '@pickleball/core/venues/schema';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { errorCode } from '@/lib/apiErrors';
import { goTo } from '@/lib/navigation';
import { useReviewsInfiniteQuery, useVenueQuery } from '@/slices/venuesApi';
import { DeleteReviewButton } from './DeleteReviewButton';
import { FavoriteButton } from './FavoriteButton';
import { PhotoStrip } from './PhotoStrip';
import { ReviewList } from './ReviewList';
import { venueKind } from './venueKind';

function Facts({ venue, detail }: { venue: Venue; detail?: VenueDetail }): ReactElement {
  const { t, i18n } = useTranslation();
  const { icon, label } = venueKind(venue.indoor);
  const average = detail?.averageRating?.toLocaleString(i18n.language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return (
    <>
      {venue.address !== '' && (
        <AppText muted userText selectable>
          {venue.address}
        </AppText>
      )}
      <Row wrap>
        <Badge tone="info" icon={icon} label={t(label)} testID="venue-kind" />
        {venue.courtsCount !== null && <Badge label={t('venues.courts', { count: venue.courtsCount })} />}
        {detail && average !== undefined && (
          <Badge
            tone="warning"
            icon="star"
            label={t('venues.average', { average, count: detail.reviewCount })}
            testID="venue-rating"
          />
        )}
      </Row>
    </>
  );
}

interface VenueSheetProps {
  venueId: string;
  /** What the map already knows, which shows at once and with no connection. */
  known?: Venue;
  footer: ReactNode;
  onClose(): void;
}

export function VenueSheet({ venueId, known, footer, onClose }: VenueSheetProps): ReactElement | null {
  const { t } = useTranslation();
  // A sheet would cover the screens that it opens, so it steps aside, and keeps the flag that a guest pressed.
  const isCovered = !useIsFocused();
  const [flaggedId, setFlaggedId] = useState<string>();
  const freshWhileShown = { skip: isCovered, refetchOnMountOrArgChange: true };
  const query = useVenueQuery(venueId, freshWhileShown);
  // Asked for here, so that a link's reviews do not wait for its venue.
  const reviews = useReviewsInfiniteQuery(venueId, freshWhileShown);
  const { user } = useAccount();
  if (isCovered) return null;

  const detail = query.currentData;
  const venue = errorCode(query.error) === 'not_found' ? undefined : (detail ?? known);
  const isOwnHidden = detail?.ownReview === 'hidden';
  const isOwnEditable = Boolean(detail?.ownReview) && !isOwnHidden;
  return (
    <Sheet
      title={venue?.name ?? t('venues.venue')}
      titleIsUserText={Boolean(venue)}
      onClose={onClose}
      testID="venue-sheet"
    >
      {venue ? (
        <>
          <Facts venue={venue} detail={detail} />
          <PhotoStrip photoKeys={detail?.photoKeys ?? []} size={120} testID="venue-photo" />
          <Button
            icon="calendar"
            label={t('venues.useAsPlace')}
            onPress={() => goTo(`/plan/new?venueId=${venue.id}`)}
            testID="use-as-place"
          />
          <Row wrap>
            <FavoriteButton venue={venue} />
            {!isOwnHidden && (
              <Chip
                icon="create-outline"
                label={t(isOwnEditable ? 'venues.editReview' : 'venues.writeReview')}
                onPress={() => goTo(`/venue/${venue.id}/review`)}
                testID="write-review"
              />
            )}
            <Chip
              icon="flag-outline"
              label={t('moderation.reportVenue')}
              onPress={() => goTo(`/venue/${venue.id}/report`)}
              testID="report-venue"
            />
            {user?.isModerator && (
              <Chip
                icon="shield-checkmark"
                label={t('moderation.manageVenue')}
                onPress={() => goTo(`/venue/${venue.id}/edit`)}
                testID="manage-venue"
              />
            )}
          </Row>
          {isOwnHidden && <Notice text={t('venues.error_review_hidden')} testID="own-review-hidden" />}
          {detail?.canDeleteReview && !isOwnEditable && <DeleteReviewButton venueId={venue.id} />}
          <ReviewList query={reviews} flaggedId={flaggedId} onFlag={setFlaggedId} />
        </>
      ) : (
        <QueryStatus query={{ ...query, data: undefined }} feature="venues" rows={2} />
      )}
      {footer}
    </Sheet>
  );
}
