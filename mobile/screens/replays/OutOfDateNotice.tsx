import { isOutOfDate } from '@pickleball/core/replays/publicCopy';
import type { PublicReplay } from '@pickleball/core/replays/schema';
import { scoreLine, type Replayable } from '@pickleball/core/replays/snapshot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Nothing while the public copy is the match as it stands, or there is none. */
export function OutOfDateNotice({
  replay,
  match,
}: {
  replay?: PublicReplay;
  match: Replayable;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!replay || !isOutOfDate(replay, match)) return null;
  return (
    <Notice
      text={t('replays.outOfDate', { score: scoreLine(replay.result.games) })}
      testID="replay-outdated"
    />
  );
}
