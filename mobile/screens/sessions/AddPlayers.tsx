import type { RosterEntry } from '@pickleball/core/pairing/types';
import { LIMITS } from '@pickleball/core/common/limits';
import { cleanLine } from '@pickleball/core/common/text';
import { findNamesProblem, parseNames, type NamesProblem } from '@pickleball/core/sessions/parseNames';
import { t as translate } from 'i18next';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { grow, Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useMemberSuggestions } from '@/hooks/useMemberSuggestions';
import { useRecentNames } from './useRecentNames';

const RECENT_SHOWN = 16;

interface AddPlayersProps {
  roster: readonly Pick<RosterEntry, 'name' | 'userId'>[];
  /** `userId` comes with the one name of a picked member, and belongs on their roster entry. */
  onAdd(names: string[], userId?: string): void;
  /** Reports whether text was entered but not yet added. */
  onDraftChange(hasDraft: boolean): void;
}

function problemText(problem: NamesProblem): string {
  if (problem.reason === 'tooLong')
    return translate('sessions.nameTooLong', { name: problem.name, limit: LIMITS.nameLength });
  return problem.reason === 'empty'
    ? translate('common.required')
    : translate('sessions.tooMany', { limit: LIMITS.playersPerSession });
}

function ChipGroup({ title, children }: { title: string; children: ReactElement[] }): ReactElement | null {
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

export function AddPlayers({ roster, onAdd, onDraftChange }: AddPlayersProps): ReactElement {
  const { t } = useTranslation();
  const members = useMemberSuggestions();
  const absentMembers = members.filter(({ userId }) => !roster.some((entry) => entry.userId === userId));
  const recent = useRecentNames([...roster, ...members].map(({ name }) => name)).slice(0, RECENT_SHOWN);
  const [isPasting, setPasting] = useState(false);
  const [typed, setTyped] = useState('');
  const [pasted, setPasted] = useState('');
  const [typedCount, setTypedCount] = useState(0);
  const [problem, setProblem] = useState<NamesProblem | null>(null);
  const error = problem ? problemText(problem) : undefined;
  const preview = parseNames(pasted);
  const hasDraft = cleanLine(typed + pasted) !== '';
  // Before the next event, which could be Back.
  useLayoutEffect(() => onDraftChange(hasDraft), [hasDraft, onDraftChange]);

  function add(names: string[], userId?: string): boolean {
    const found = findNamesProblem(names, roster.length);
    setProblem(found);
    if (!found) onAdd(names, userId);
    return !found;
  }

  function addTyped(): void {
    if (!add([cleanLine(typed)].filter(Boolean))) return;
    setTyped('');
    setTypedCount(typedCount + 1);
  }

  function addPasted(): void {
    if (!add(preview)) return;
    setPasted('');
    setPasting(false);
  }

  return (
    <View style={{ gap: SPACE.s }}>
      {isPasting ? (
        <>
          <TextField
            label={t('sessions.pasteLabel')}
            multiline
            autoFocus
            defaultValue={pasted}
            onChangeText={setPasted}
            error={error}
            testID="paste-list"
          />
          {preview.length > 0 && (
            <AppText userText testID="paste-preview">
              {preview.slice(0, LIMITS.playersPerSession).join(' · ')}
            </AppText>
          )}
          <Button
            variant="soft"
            label={t('sessions.addCount', { count: preview.length })}
            onPress={addPasted}
            disabled={preview.length === 0}
            testID="add-pasted"
          />
        </>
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
              defaultValue={typed}
              onChangeText={setTyped}
              onSubmitEditing={addTyped}
              error={error}
              testID="player-name"
            />
          </View>
          <Button variant="soft" label={t('sessions.add')} onPress={addTyped} testID="add-player" />
        </Row>
      )}
      <Button
        variant="text"
        icon={isPasting ? 'create-outline' : 'clipboard-outline'}
        label={t(isPasting ? 'sessions.typeName' : 'sessions.pasteList')}
        onPress={() => {
          setPasting(!isPasting);
          setProblem(null);
        }}
        testID="paste-toggle"
      />
      <ChipGroup title={t('account.partners')}>
        {absentMembers.map(({ name, userId, label }) => (
          <Chip
            key={userId}
            label={label}
            icon="person"
            userText
            onPress={() => add([name], userId)}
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
            onPress={() => add([name])}
            testID="recent-name"
          />
        ))}
      </ChipGroup>
    </View>
  );
}
