import { openCourts, roundCapacity } from '@pickleball/core/pairing/capacity';
import type { RosterEntry } from '@pickleball/core/pairing/types';
import { groupByPair } from '@pickleball/core/sessions/assignPairs';
import type { NamesDraft } from '@pickleball/core/sessions/planSession';
import {
  addPlayers,
  formPair,
  partnerOf,
  renamePlayer,
  setActive,
  setCourtCount,
  setCourtOpen,
  setMixGroups,
} from '@pickleball/core/sessions/rosterChanges';
import { gamesPlayed } from '@pickleball/core/sessions/standings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { pageContent } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { AddPlayers, ChipGroup } from './AddPlayers';
import { CourtCount } from './CourtCount';
import { MixGroups } from './MixGroups';
import { PlayerPicker, type PlayerChoice } from './PlayerPicker';
import { RenameSheet } from './RenameSheet';
import type { Board } from './useBoard';

function Courts({ board: { session, change } }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const open = openCourts(session);
  return (
    <>
      <CourtCount
        value={session.courts}
        onChange={(courts) => change((latest) => setCourtCount(latest, courts))}
      />
      {session.courts > 1 && (
        <ChipGroup title={t('sessions.openCourts')}>
          {openCourts({ courts: session.courts }).map((number) => (
            <Chip
              key={number}
              label={t('sessions.court', { number })}
              icon={open.includes(number) ? 'checkmark' : 'close'}
              selected={open.includes(number)}
              onPress={() => change((latest) => setCourtOpen(latest, number, !open.includes(number)))}
              testID={`court-open-${number}`}
            />
          ))}
        </ChipGroup>
      )}
      {roundCapacity(session).canMixGroups && (
        <MixGroups
          value={session.mixGroups}
          onChange={(on) => change((latest) => setMixGroups(latest, on))}
        />
      )}
    </>
  );
}

interface PlayerCardProps {
  board: Board;
  player: RosterEntry;
  games: number;
  onRename(player: RosterEntry): void;
  onPair(id: string): void;
}

function PlayerCard({ board, player, games, onRename, onPair }: PlayerCardProps): ReactElement {
  const { t } = useTranslation();
  const { session, nameOf, change } = board;
  const { id, active } = player;
  const partner = partnerOf(session, id);
  return (
    <Card testID="board-player">
      <Row>
        <View style={grow}>
          <AppText variant="strong" userText muted={!active}>
            {nameOf(id)}
          </AppText>
          <AppText variant="caption" muted testID="games-played">
            {t('sessions.games', { number: games })}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          label={t('sessions.rename', { name: nameOf(id) })}
          onPress={() => onRename(player)}
          testID="rename-player"
        />
        <Button
          variant={active ? 'outline' : 'soft'}
          label={t(active ? 'sessions.remove' : 'sessions.bringBack')}
          onPress={() => change((latest) => setActive(latest, id, !active))}
          testID="toggle-player"
        />
      </Row>
      {session.format === 'fixed' && active && (
        <Button
          variant={partner ? 'soft' : 'warning'}
          icon="people"
          label={
            partner ? t('sessions.partnerIs', { name: nameOf(partner.id) }) : t('sessions.choosePartner')
          }
          onPress={() => onPair(id)}
          testID={partner ? 'change-partner' : 'choose-partner'}
        />
      )}
    </Card>
  );
}

interface PlayersViewProps {
  board: Board;
  draft: NamesDraft;
  onDraftChange(draft: NamesDraft): void;
}

export function PlayersView({ board, draft, onDraftChange }: PlayersViewProps): ReactElement {
  const { t } = useTranslation();
  const { session, nameOf, change } = board;
  const [seeker, setSeeker] = useState<string>();
  const [renamed, setRenamed] = useState<RosterEntry>();
  const games = gamesPlayed(session);
  const present = session.roster.filter(({ active }) => active);

  /** Those without a partner come first. */
  function partnerChoices(): PlayerChoice[] {
    const choices = present.flatMap(({ id }): PlayerChoice[] => {
      const partner = partnerOf(session, id);
      if (id === seeker || partner?.id === seeker) return [];
      const paired = partner && {
        detail: t('sessions.partnerIs', { name: nameOf(partner.id) }),
        testID: 'pick-paired-player',
      };
      return [{ id, title: nameOf(id), ...paired }];
    });
    return [...choices.filter(({ detail }) => !detail), ...choices.filter(({ detail }) => detail)];
  }

  return (
    <>
      <FlatList
        data={groupByPair(session.roster).flat()}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageContent, { gap: SPACE.s }]}
        ListHeaderComponentStyle={{ gap: SPACE.l }}
        ListHeaderComponent={
          <>
            <AppText variant="caption" muted>
              {t('sessions.laterRounds')}
            </AppText>
            <AddPlayers
              roster={session.roster}
              draft={draft}
              onDraftChange={onDraftChange}
              onAdd={(players, returningIds) => change((latest) => addPlayers(latest, players, returningIds))}
            />
            <Courts board={board} />
            <AppText variant="label" role="heading" muted>
              {t('sessions.playerCount', { number: present.length })}
            </AppText>
          </>
        }
        renderItem={({ item }) => (
          <PlayerCard
            board={board}
            player={item}
            games={games.get(item.id) ?? 0}
            onRename={setRenamed}
            onPair={setSeeker}
          />
        )}
      />
      {seeker !== undefined && (
        <PlayerPicker
          title={`${t('sessions.choosePartner')} · ${nameOf(seeker)}`}
          choices={partnerChoices()}
          onPick={(id) => change((latest) => formPair(latest, [seeker, id]))}
          onClose={() => setSeeker(undefined)}
        />
      )}
      {renamed && (
        <RenameSheet
          player={renamed}
          onSave={(name) => change((latest) => renamePlayer(latest, renamed.id, name))}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </>
  );
}
