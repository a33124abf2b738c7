import { replayPath, type FeedEntry } from '@pickleball/core/replays/schema';
import { memo, type ReactElement } from 'react';
import { ResultPreview } from './ResultPreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { goTo } from '@/lib/navigation';
import { Byline } from './Byline';

export const FeedCard = memo(function FeedCard({
  entry,
  letters,
}: {
  entry: FeedEntry;
  letters: string | undefined;
}): ReactElement {
  const { primary } = useTheme();
  return (
    <Card testID="feed-card">
      <Touchable onPress={() => goTo(replayPath(entry.slug))} style={{ gap: SPACE.s }} testID="open-entry">
        <Row>
          <AppText variant="heading" userText numberOfLines={2} style={grow}>
            {entry.title}
          </AppText>
          <Icon name="play-circle" size={30} color={primary} />
        </Row>
        <ResultPreview result={entry.result} />
      </Touchable>
      <Byline entry={entry} letters={letters} />
    </Card>
  );
});
