import type { RosterEntry } from '@pickleball/core/pairing/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Board } from './useBoard';

interface PlayerPickerProps {
  board: Board;
  title: string;
  players: readonly RosterEntry[];
  onPick(id: string): void;
  onClose(): void;
}

export function PlayerPicker({ board, title, players, onPick, onClose }: PlayerPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} titleIsUserText onClose={onClose}>
      {players.length === 0 && <Notice tone="info" text={t('sessions.nobodyFree')} />}
      {players.map(({ id }) => (
        <MenuRow
          key={id}
          icon="person"
          title={board.nameOf(id)}
          userText
          onPress={() => {
            onPick(id);
            onClose();
          }}
          testID="pick-player"
        />
      ))}
    </Sheet>
  );
}
