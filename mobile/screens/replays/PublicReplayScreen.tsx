import { openSnapshot } from '@pickleball/core/replays/snapshot';
import { replayPath } from '@pickleball/core/replays/schema';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Byline } from './Byline';
import type { Target } from '@pickleball/core/moderation/schema';
import { ReportFlag } from '@/components/moderation/ReportFlag';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { QueryStatus } from '@/components/network/QueryStatus';
import { LazyReplayPlayer } from './LazyReplayPlayer';
import { shareReplayLink } from './shareReplay';
import { UnpublishButton } from './UnpublishButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { errorCode, showRequestError } from '@/lib/apiErrors';
import { returnTo } from '@/lib/navigation';
import { usePublicLink } from '@/slices/configApi';
import { usePublicReplayQuery, useUnpublishReplayMutation } from '@/slices/replaysApi';

/** A flag beside someone else's content. A replay's `id` is its slug. Blocking or hiding refetches what is on screen. */
function ReportButton(target: Target): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ReportFlag onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet target={target} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PublicReplayScreen({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  const publicLink = usePublicLink();
  const query = usePublicReplayQuery(slug);
  const [unpublish, { isLoading }] = useUnpublishReplayMutation();
  const replay = query.data;
  const snapshot = replay?.snapshot;
  const match = useMemo(() => snapshot && openSnapshot(snapshot), [snapshot]);
  const isGone = ['not_found', 'invalid_request'].includes(errorCode(query.error));
  const header = { title: t('replays.title'), backTo: '/feed' } as const;

  if (isGone || !replay || !match)
    return (
      <Screen {...header}>
        {isGone ? (
          <EmptyState
            icon="eye-off"
            title={t('replays.gone')}
            detail={t('replays.goneDetail')}
            action={{ label: t('replays.feedTitle'), onPress: () => returnTo('/feed') }}
            testID="replay-gone"
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );

  const share = (
    <IconButton
      icon="share-outline"
      label={t('replays.shareLink')}
      onPress={() => void shareReplayLink(publicLink(replayPath(slug)))}
      testID="share-replay"
    />
  );
  return (
    <LazyReplayPlayer match={match} header={{ ...header, actions: share }}>
      <OfflineBanner />
      <AppText variant="heading" role="heading" userText testID="replay-title">
        {replay.title}
      </AppText>
      <Byline entry={replay}>
        {replay.isOwn ? (
          <UnpublishButton
            disabled={isLoading}
            onConfirm={() => void unpublish(slug).unwrap().catch(showRequestError)}
          />
        ) : (
          <ReportButton kind="replay" id={slug} />
        )}
      </Byline>
    </LazyReplayPlayer>
  );
}
