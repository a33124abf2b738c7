import { replayPath } from '@pickleball/core/schemas/replay';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { copyReplayLink, shareReplayLink } from './shareReplay';

export function PublishedCard({ slug, url }: { slug: string; url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Badge tone="success" icon="globe-outline" label={t('replay.published')} />
      </Row>
      <AppText userText selectable testID="replay-link">
        {url}
      </AppText>
      <Row>
        <Button
          icon="share-outline"
          label={t('common.share')}
          onPress={() => void shareReplayLink(url)}
          style={grow}
          testID="share-replay"
        />
        <Button
          variant="soft"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => void copyReplayLink(url)}
          style={grow}
          testID="copy-replay"
        />
      </Row>
      <Button
        variant="text"
        label={t('replay.view')}
        onPress={() => router.push(replayPath(slug))}
        testID="view-replay"
      />
    </Card>
  );
}
