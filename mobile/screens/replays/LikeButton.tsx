import type { FeedEntry } from '@pickleball/core/replays/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, SPACE } from '@/constants/theme';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTheme } from '@/hooks/useTheme';
import { showRequestError } from '@/lib/apiErrors';
import { useSetLikeMutation } from '@/slices/replaysApi';

export function LikeButton({ entry }: { entry: FeedEntry }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const requireSignIn = useRequireSignIn();
  const [setLike, { isLoading, originalArgs }] = useSetLikeMutation();
  // The heart turns at once, and back if the request fails.
  const liked = isLoading && originalArgs ? originalArgs.liked : entry.liked;
  const likes = entry.likeCount + Number(liked) - Number(entry.liked);

  function toggle(): void {
    // One request at a time, so that a like and its withdrawal cannot pass each other on the way.
    if (isLoading) return;
    requireSignIn(() => setLike({ slug: entry.slug, liked: !liked }).unwrap().catch(showRequestError));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      aria-busy={isLoading}
      aria-label={t('replays.like', { likes })}
      onPress={toggle}
      style={styles.button}
      testID="like"
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} size={24} color={liked ? theme.danger : theme.muted} />
      <AppText variant="strong" testID="like-count">
        {likes}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
  },
});
