import { replayPath } from '@pickleball/core/replays/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '@/components/share/CopyButton';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { goTo } from '@/lib/navigation';
import { shareReplayLink } from './shareReplay';

export function PublishedCard({ slug, url }: { slug: string; url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Badge tone="success" icon="globe-outline" label={t('replays.published')} />
      </Row>
      <AppText userText selectable testID="replay-link">
        {url}
      </AppText>
      <Row>
        <View style={grow}>
          <Button
            icon="share-outline"
            label={t('common.share')}
            onPress={() => void shareReplayLink(url)}

            testID="share-replay"
          />
        </View>
        <View style={grow}>
          <CopyButton text={url} testID="copy-replay" />
        </View>
      </Row>
      <Button
        variant="text"
        label={t('replays.view')}
        onPress={() => goTo(replayPath(slug))}
        testID="view-replay"
      />
    </Card>
  );
}
