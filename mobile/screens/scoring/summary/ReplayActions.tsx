import { isPublishable } from '@pickleball/core/replays/snapshot';
import type { Match } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { goTo } from '@/lib/navigation';
import { OutOfDateNotice } from '@/screens/replays/OutOfDateNotice';
import { useOwnPublication } from '@/screens/replays/useOwnPublication';

export function ReplayActions({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const replay = useOwnPublication(match.id)?.replay;
  if (!replay && !isPublishable(match)) return null;
  return (
    <>
      <OutOfDateNotice replay={replay} match={match} />
      <Row>
        <Button
          variant="soft"
          icon="play"
          label={t('replays.title')}
          onPress={() => goTo(`/match/${match.id}/replay`)}
          style={grow}
          testID="open-replay"
        />
        <Button
          variant="soft"
          icon={replay ? 'checkmark-circle' : 'globe-outline'}
          label={t(replay ? 'replays.published' : 'replays.publish')}
          onPress={() => requireSignIn(() => goTo(`/match/${match.id}/publish`))}
          style={grow}
          testID="open-publish"
        />
      </Row>
    </>
  );
}
