import { LIMITS } from '@pickleball/core/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/theme';
import type { ReviewDraft } from './useReviewDraft';
import { themedStyles } from '@/hooks/useTheme';

export function PhotoField({ draft }: { draft: ReviewDraft }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="label" muted>
        {t('venues.photosUpTo', { limit: LIMITS.photosPerReview })}
      </AppText>
      {draft.hasLostPhotos && <Notice text={t('venues.photosNotKept')} testID="photos-not-kept" />}
      <Row wrap>
        {draft.photos.map(({ id, uri }, index) => (
          <View key={id} testID="draft-photo">
            <Image source={{ uri }} style={styles.photo} />
            <Touchable
              aria-label={t('venues.removePhoto', { number: index + 1 })}
              disabled={draft.isBusy}
              onPress={() => draft.removePhoto(id)}
              style={styles.remove}
              testID="remove-photo"
            >
              <View style={styles.cross}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          </View>
        ))}
      </Row>
      {draft.photos.length < LIMITS.photosPerReview && (
        <Button
          variant="outline"
          icon="images-outline"
          label={t('venues.addPhotos')}
          disabled={draft.isBusy}
          onPress={() => void draft.addPhotos()}
          testID="add-photos"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: SPACE.s },
  photo: { width: 76, height: 76, borderRadius: RADIUS.control, backgroundColor: theme.skeleton },
  remove: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  cross: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: theme.card },
}));
