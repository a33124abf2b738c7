import { swappables, swapPlayers, type Swappable } from '@pickleball/core/sessions/roundChanges';
import type { SessionRound } from '@pickleball/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Board } from './useBoard';

interface SwapSheetProps {
  board: Board;
  round: SessionRound;
  onClose(): void;
}

export function SwapSheet({ board, round, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Swappable>();
  const candidates = swappables(board.session, round, board.liveMatches);
  const isChosen = ({ ids }: Swappable): boolean => ids[0] === chosen?.ids[0];

  function choose(other: Swappable): void {
    if (isChosen(other)) return setChosen(undefined);
    if (!chosen || !(chosen.court ?? other.court)) return setChosen(other);
    board.change((latest) =>
      swapPlayers(latest, round.number, [chosen.ids[0]!, other.ids[0]!], board.liveMatches),
    );
    onClose();
  }

  return (
    <Sheet title={t('sessions.swapTitle', { number: round.number })} onClose={onClose} testID="swap-sheet">
      <AppText variant="caption" muted>
        {t('sessions.swapHint')}
      </AppText>
      {[...new Set(candidates.map(({ court }) => court))].map((number) => (
        <Section key={number ?? 0} title={number ? t('sessions.court', { number }) : t('sessions.resting')}>
          <Row wrap>
            {candidates
              .filter(({ court }) => court === number)
              .map((candidate) => (
                <Chip
                  key={candidate.ids[0]}
                  label={board.teamName(candidate.ids)}
                  userText
                  selected={isChosen(candidate)}
                  onPress={() => choose(candidate)}
                  testID="swap-player"
                />
              ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}
