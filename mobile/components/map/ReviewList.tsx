import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useReviewsInfiniteQuery } from '@/slices/venuesApi';
import { ReviewCard } from './ReviewCard';

export function ReviewList({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReviewsInfiniteQuery(venueId, { refetchOnMountOrArgChange: true });
  const reviews = query.data?.pages.flatMap((page) => page.reviews);
  return (
    <Section title={t('map.reviews')} testID="reviews">
      <QueryStatus query={query} feature="map" rows={1} />
      {reviews?.length === 0 && (
        <AppText muted testID="no-reviews">
          {t('map.noReviews')}
        </AppText>
      )}
      {reviews?.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="soft"
          label={t('map.moreReviews')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
          testID="more-reviews"
        />
      )}
    </Section>
  );
}
