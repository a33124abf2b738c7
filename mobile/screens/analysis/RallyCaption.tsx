import type { Play } from '@pickleball/core/analysis/judgeRally';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardText } from '@/screens/scoring/board/BoardText';

/** The stroke that the rally is at, or `before` until it has more than its serve. */
export function RallyCaption({
  play,
  names,
  before,
  lines = 2,
}: {
  play: Play;
  names: string[];
  before: string;
  lines?: number;
}): ReactElement {
  const { t } = useTranslation();
  const hasBegun = play.shots.length > 1;
  return (
    <BoardText
      size={13}
      numberOfLines={lines}
      muted={!hasBegun}
      userText={hasBegun}
      centered
      testID="rally-caption"
    >
      {hasBegun
        ? t(play.hasBounced ? 'analysis.strokeBounced' : 'analysis.stroke', {
            number: play.strokes,
            name: names[play.hitter]!,
          })
        : before}
    </BoardText>
  );
}
