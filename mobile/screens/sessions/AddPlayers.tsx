import { LIMITS } from '@pickleball/core/common/limits';
import { comparable } from '@pickleball/core/common/text';
import type { RosterEntry } from '@pickleball/core/pairing/types';
import type { NamesDraft } from '@pickleball/core/sessions/planSession';
import {
  findNamesProblem,
  sortArrivals,
  type Arrivals,
  type NamesProblem,
  type NewPlayer,
} from '@pickleball/core/sessions/rosterChanges';
import { displayNames } from '@pickleball/core/sessions/session';
import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { grow, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useMemberSuggestions } from '@/hooks/useMemberSuggestions';
import { useRecordList } from '@/hooks/useRecordList';
import { newId } from '@/lib/ids';
import { usePlayerSuggestions } from '@/screens/scoring/setup/usePlayerSuggestions';
import { sessions } from '@/slices/sessionsSlice';
import { PastedList } from './PastedList';

const RECENT_SHOWN = 16;
const SESSIONS_CONSULTED = 10;

export function problemText(problem: NamesProblem | null): string | undefined {
  if (!problem) return undefined;
  if (problem.reason === 'tooLong')
    return translate('sessions.nameTooLong', { name: problem.name, limit: LIMITS.nameLength });
  return problem.reason === 'empty'
    ? translate('common.required')
    : translate('sessions.tooMany', { limit: LIMITS.playersPerSession });
}

export function ChipGroup({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <>
      <AppText variant="label" muted>
        {title}
      </AppText>
      <Row wrap>{children}</Row>
    </>
  );
}

/** Names from recent sessions, then recent matches, without the ones already chosen. */
function useRecentNames(chosen: readonly string[]): string[] {
  const fromMatches = usePlayerSuggestions().map(({ name }) => name);
  const { summaries } = useRecordList(sessions);
  const fromSessions = summaries.slice(0, SESSIONS_CONSULTED).flatMap(({ names }) => names);
  const seen = new Set(chosen.map(comparable));
  return [...fromSessions, ...fromMatches].filter((name) => {
    const isNew = !seen.has(comparable(name));
    seen.add(comparable(name));
    return isNew;
  });
}

/** Names on their way to the roster. */
interface Addition {
  names: string[];
  /** Comes with the one name of a picked member. */
  userId?: string;
  /** Empties the field that they were entered in. */
  emptied?: Partial<NamesDraft>;
}

interface AddPlayersProps {
  roster: readonly RosterEntry[];
  draft: NamesDraft;
  onDraftChange(draft: NamesDraft): void;
  onAdd(players: NewPlayer[], returningIds: string[]): void;
}

export function AddPlayers({ roster, draft, onDraftChange, onAdd }: AddPlayersProps): ReactElement {
  const { t } = useTranslation();
  const members = useMemberSuggestions();
  const absentMembers = members.filter(({ userId }) => !roster.some((entry) => entry.userId === userId));
  const recent = useRecentNames([...roster, ...members].map(({ name }) => name)).slice(0, RECENT_SHOWN);
  const [typedCount, setTypedCount] = useState(0);
  const [problem, setProblem] = useState<NamesProblem | null>(null);
  const [doubted, setDoubted] = useState<Addition & Arrivals>();

  function edit(changes: Partial<NamesDraft>): void {
    setProblem(null);
    onDraftChange({ ...draft, ...changes });
  }

  function add({ names, userId, emptied }: Addition, returning: readonly RosterEntry[] = []): void {
    const found = names.length > 0 ? findNamesProblem(names, roster.length) : null;
    setDoubted(undefined);
    setProblem(found);
    if (found) return;
    onAdd(
      names.map((name) => ({ id: newId(), name, userId })),
      returning.map(({ id }) => id),
    );
    if (emptied) edit(emptied);
    if (emptied?.typed === '') setTypedCount(typedCount + 1);
  }

  function submit(addition: Addition): void {
    const arrivals = sortArrivals(roster, addition.names);
    if (arrivals.leavers.length > 0) setDoubted({ ...addition, ...arrivals });
    else add(addition);
  }

  const submitTyped = (): void => submit({ names: [draft.typed], emptied: { typed: '' } });

  return (
    <View style={{ gap: SPACE.s }}>
      {draft.isPasting ? (
        <PastedList
          draft={draft}
          error={problemText(problem)}
          onChange={edit}
          onAdd={(names) => submit({ names, emptied: { pasted: '', switchedKeys: [], isPasting: false } })}
        />
      ) : (
        <Row style={{ alignItems: 'flex-start' }}>
          <View style={grow}>
            <TextField
              key={typedCount}
              label={t('sessions.playerName')}
              hideLabel
              placeholder={t('sessions.playerName')}
              autoFocus={typedCount > 0}
              autoCapitalize="words"
              autoCorrect={false}
              defaultValue={draft.typed}
              onChangeText={(typed) => edit({ typed })}
              onSubmitEditing={submitTyped}
              error={problemText(problem)}
              testID="player-name"
            />
          </View>
          <Button variant="soft" label={t('sessions.add')} onPress={submitTyped} testID="add-player" />
        </Row>
      )}
      <Button
        variant="text"
        icon={draft.isPasting ? 'create-outline' : 'clipboard-outline'}
        label={t(draft.isPasting ? 'sessions.typeName' : 'sessions.pasteList')}
        onPress={() => edit({ isPasting: !draft.isPasting })}
        testID="paste-toggle"
      />
      <ChipGroup title={t('account.partners')}>
        {absentMembers.map(({ name, userId, label }) => (
          <Chip
            key={userId}
            label={label}
            icon="person"
            userText
            onPress={() => submit({ names: [name], userId })}
            testID="partner-name"
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('sessions.recent')}>
        {recent.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="add"
            userText
            onPress={() => submit({ names: [name] })}
            testID="recent-name"
          />
        ))}
      </ChipGroup>
      {doubted && (
        <Sheet
          title={t('sessions.bringBack')}
          onClose={() => setDoubted(undefined)}
          testID="bring-back-sheet"
        >
          <AppText variant="strong" userText>
            {t('sessions.leftEarlier', {
              names: doubted.leavers.map(({ id }) => displayNames(roster)[id]).join(', '),
            })}
          </AppText>
          <AppText muted>{t('sessions.bringBackDetail')}</AppText>
          <Button
            label={t('sessions.bringBack')}
            onPress={() => add({ ...doubted, names: doubted.newNames }, doubted.leavers)}
            large
            testID="bring-back"
          />
          <Button
            variant="outline"
            label={t('sessions.addAsNew')}
            onPress={() => add(doubted)}
            testID="add-as-new"
          />
        </Sheet>
      )}
    </View>
  );
}
