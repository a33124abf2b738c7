import type { Review } from '@pickleball/core/venues/schema';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { ReportFlag } from '@/components/moderation/ReportFlag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/useAccount';
import { PhotoStrip } from './PhotoStrip';
import { Stars } from './Stars';

interface ReviewCardProps {
  review: Review;
  letters?: string;
  onReport(): void;
}

export function ReviewCard({ review, letters, onReport }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { author, rating, text, photoKeys, createdAt } = review;
  const isOwn = author !== null && author.id === user?.id;
  return (
    <Card testID="review">
      <Row>
        {author && <Avatar user={author} letters={letters} size={36} testID="review-avatar" />}
        <View style={grow}>
          <AppText variant="strong" userText={author !== null} numberOfLines={1} testID="review-author">
            {author?.displayName ?? t('venues.aPlayer')}
          </AppText>
          <Row wrap>
            <Stars rating={rating} />
            <AppText variant="caption" muted userText>
              {dayjs(createdAt).format('ll')}
            </AppText>
          </Row>
        </View>
        {!isOwn && <ReportFlag onPress={onReport} />}
      </Row>
      {text !== '' && <AppText userText>{text}</AppText>}
      <PhotoStrip photoKeys={photoKeys} size={68} testID="review-photo" />
    </Card>
  );
}
