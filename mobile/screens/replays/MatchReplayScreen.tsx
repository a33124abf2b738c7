import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { LazyReplayPlayer } from './LazyReplayPlayer';
import { useRecord } from '@/hooks/useRecord';
import { matches } from '@/slices/scoringSlice';

export function MatchReplayScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const opened = useRecord(matches, id);
  return opened?.status === 'ready' ? (
    <LazyReplayPlayer match={opened.record} header={{ title: t('replays.title'), backTo: `/match/${id}` }} />
  ) : (
    <UnopenedRecord status={opened?.status} />
  );
}
