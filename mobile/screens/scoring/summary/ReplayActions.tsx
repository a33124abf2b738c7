import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { goTo } from '@/lib/navigation';

export function ReplayActions({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <Row>
      <Button
        variant="soft"
        icon="play"
        label={t('replays.title')}
        onPress={() => goTo(`/match/${matchId}/replay`)}
        style={grow}
        testID="open-replay"
      />
      <Button
        variant="soft"
        icon="globe-outline"
        label={t('replays.publish')}
        onPress={() => requireSignIn(() => goTo(`/match/${matchId}/publish`))}
        style={grow}
        testID="open-publish"
      />
    </Row>
  );
}
