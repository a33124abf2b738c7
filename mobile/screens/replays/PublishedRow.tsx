import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { goTo } from '@/lib/navigation';
import { useOwnPublication } from './useOwnPublication';

/** The way to Unpublish from the menu of a published match that was reopened, and so has no summary. */
export function PublishedRow({ matchId, onDone }: { matchId: string; onDone(): void }): ReactElement | null {
  const { t } = useTranslation();
  const publication = useOwnPublication(matchId);
  if (publication?.status === 'hidden' ? !publication.canUnpublish : !publication?.replay) return null;

  function open(): void {
    onDone();
    goTo(`/match/${matchId}/publish`);
  }
  return (
    <MenuRow icon="globe-outline" title={t('replays.publishedReplay')} onPress={open} testID="open-publish" />
  );
}
