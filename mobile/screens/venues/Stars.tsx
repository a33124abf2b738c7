import { RATINGS, type ReviewFields } from '@pickleball/core/venues/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Rating = ReviewFields['rating'];

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  const { primary, muted } = useTheme();
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? primary : muted} />;
}

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('venues.stars', { rating })} style={styles.row}>
      {RATINGS.map((star) => (
        <Star key={star} isFilled={star <= rating} size={16} />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  value: Rating | undefined;
  onChange(rating: Rating): void;
  disabled: boolean;
  error?: string;
}

export function RatingField({ value, onChange, disabled, error }: RatingFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View>
      <AppText variant="label" muted>
        {t('venues.rating')}
      </AppText>
      <View role="radiogroup" aria-label={t('venues.rating')} style={styles.row}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('venues.stars', { rating })}
            disabled={disabled}
            onPress={() => onChange(rating)}
            style={styles.choice}
            testID={`rating-${rating}`}
          >
            <Star isFilled={rating <= (value ?? 0)} size={34} />
          </Touchable>
        ))}
      </View>
      {Boolean(error) && (
        <AppText variant="caption" role="alert" color={theme.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  choice: { width: MIN_TOUCH + SPACE.xs, height: MIN_TOUCH + SPACE.xs, justifyContent: 'center' },
});
