import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { PublishedRow } from '@/screens/replays/PublishedRow';
import { LinkMenuRow } from '@/screens/relay/LinkMenuRow';
import { DisplayOptions } from './DisplayOptions';
import type { MatchSheetProps } from './MatchSheets';
import { TimeoutButtons } from './TimeoutButtons';

export function MenuSheet({ match, state, onClose, onOpen }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scoring.game', { number: state.games.length })} onClose={onClose} testID="menu-sheet">
      {!state.betweenGames && <TimeoutButtons match={match} state={state} onDone={onClose} />}
      {!state.gameHasBegun && (
        <MenuRow
          icon="people"
          title={t('scoring.lineup')}
          onPress={() => onOpen('lineup')}
          testID="open-lineup"
        />
      )}
      <MenuRow
        icon="create"
        title={t('scoring.correct')}
        detail={t('scoring.correctDetail')}
        onPress={() => onOpen('correct')}
        testID="open-correct"
      />
      <MenuRow icon="list" title={t('scoring.log')} onPress={() => onOpen('log')} testID="open-log" />
      <MenuRow
        icon="person"
        title={t('scoring.rename')}
        onPress={() => onOpen('rename')}
        testID="open-rename"
      />
      {match.mode === 'score' && (
        <MenuRow
          icon="radio-button-on"
          title={t('scoring.keys')}
          detail={t('scoring.keysDetail')}
          onPress={() => onOpen('keys')}
          testID="open-keys"
        />
      )}
      {match.mode === 'score' && <LinkMenuRow role="remote" onOpen={onClose} />}
      <LinkMenuRow role="display" onOpen={onClose} />
      <MenuRow
        icon="qr-code"
        title={t('assistant.invite')}
        onPress={() => onOpen('invite')}
        testID="open-invite"
      />
      <MenuRow
        icon="flag"
        title={t('scoring.endEarly')}
        onPress={() => onOpen('endEarly')}
        testID="open-end-early"
      />
      <PublishedRow matchId={match.id} onDone={onClose} />
      <DisplayOptions match={match} state={state} onDone={onClose} />
    </Sheet>
  );
}
