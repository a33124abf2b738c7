import { roundCapacity } from '@pickleball/core/pairing/capacity';
import { addPlayers, formPair, setActive, withoutPartner } from '@pickleball/core/sessions/boardChanges';
import { gamesPlayed } from '@pickleball/core/sessions/standings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddPlayers } from './AddPlayers';
import { CourtCount } from './CourtCount';
import { MixGroups } from './MixGroups';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { newId } from '@/lib/ids';
import { PlayerPicker } from './PlayerPicker';
import type { Board } from './useBoard';

interface PlayersViewProps {
  board: Board;
  onDraftChange(hasDraft: boolean): void;
}

export function PlayersView({ board, onDraftChange }: PlayersViewProps): ReactElement {
  const { t } = useTranslation();
  const { session, change } = board;
  const [seeker, setSeeker] = useState<string>();
  const games = gamesPlayed(session);
  const unpaired = withoutPartner(session);

  function add(names: readonly string[], userId?: string): void {
    change((latest) =>
      addPlayers(
        latest,
        names.map((name) => ({ id: newId(), name, userId })),
      ),
    );
  }

  return (
    <>
      <AppText variant="caption" muted>
        {t('sessions.laterRounds')}
      </AppText>
      <AddPlayers roster={session.roster} onAdd={add} onDraftChange={onDraftChange} />
      <CourtCount value={session.courts} onChange={(courts) => change((latest) => ({ ...latest, courts }))} />
      {roundCapacity(session).canMixGroups && (
        <MixGroups
          value={session.mixGroups}
          onChange={(mixGroups) => change((latest) => ({ ...latest, mixGroups }))}
        />
      )}
      <Section title={t('sessions.players')}>
        {session.roster.map((entry) => (
          <Card key={entry.id} testID="board-player">
            <Row>
              <View style={grow}>
                <AppText variant="strong" userText muted={!entry.active}>
                  {board.nameOf(entry.id)}
                </AppText>
                <AppText variant="caption" muted testID="games-played">
                  {t('sessions.games', { number: games.get(entry.id) ?? 0 })}
                </AppText>
              </View>
              <Button
                variant={entry.active ? 'outline' : 'soft'}
                label={t(entry.active ? 'sessions.remove' : 'sessions.bringBack')}
                onPress={() => change((latest) => setActive(latest, entry.id, !entry.active))}
                testID="toggle-player"
              />
            </Row>
            {unpaired.includes(entry) && (
              <Button
                variant="warning"
                icon="people"
                label={t('sessions.choosePartner')}
                onPress={() => setSeeker(entry.id)}
                testID="choose-partner"
              />
            )}
          </Card>
        ))}
      </Section>
      {seeker !== undefined && (
        <PlayerPicker
          board={board}
          title={t('sessions.choosePartner')}
          players={unpaired.filter(({ id }) => id !== seeker)}
          onPick={(id) => change((latest) => formPair(latest, [seeker, id]))}
          onClose={() => setSeeker(undefined)}
        />
      )}
    </>
  );
}
