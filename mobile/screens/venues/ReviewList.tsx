import type { ReviewPage } from '@pickleball/core/venues/schema';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { initialsById } from '@/lib/initials';
import { ReviewCard } from './ReviewCard';

interface ReviewListProps {
  query: ComponentProps<typeof QueryStatus>['query'] & {
    data?: { pages: ReviewPage[] };
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** The review whose report sheet is open. */
  flaggedId: string | undefined;
  onFlag(reviewId: string | undefined): void;
}

export function ReviewList({ query, flaggedId, onFlag }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const reviews = query.data?.pages.flatMap((page) => page.reviews);
  const letters = initialsById(reviews?.flatMap(({ author }) => author ?? []) ?? []);
  return (
    <Section title={t('venues.reviews')} testID="reviews">
      <QueryStatus query={query} feature="venues" rows={1} />
      {reviews?.length === 0 && (
        <AppText muted testID="no-reviews">
          {t('venues.noReviews')}
        </AppText>
      )}
      {reviews?.map((review) => (
        <ReviewCard
          key={review.id}
          review={review}
          letters={review.author ? letters.get(review.author.id) : undefined}
          onReport={() => onFlag(review.id)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="soft"
          label={t('venues.moreReviews')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
          testID="more-reviews"
        />
      )}
      {reviews && flaggedId !== undefined && (
        <ReportSheet target={{ kind: 'review', id: flaggedId }} onClose={() => onFlag(undefined)} />
      )}
    </Section>
  );
}
