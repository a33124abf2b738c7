import { optionalNameSchema } from '@pickleball/core/common/schema';
import { LIMITS } from '@pickleball/core/common/limits';
import { cleanLine, comparable } from '@pickleball/core/common/text';
import type { PlayerRef } from '@pickleball/core/scoring/match';
import { playerCount, playerLabel } from '@pickleball/core/scoring/teams';
import type { MatchType } from '@pickleball/core/scoring/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { PlayerSuggestion } from '@/hooks/useMemberSuggestions';

const MAX_SUGGESTIONS = 16;

interface Entry extends PlayerRef {
  /** Raised to replace the field, which is how an uncontrolled one is given text or the focus. */
  version?: number;
  autoFocus?: boolean;
}

export interface PlayerForm {
  field(label: string): Partial<TextFieldProps> & { key: string };
  hasNames: boolean;
  suggestions: PlayerSuggestion[];
  /** Fills the field being typed in, or else the first empty one. */
  pick(player: PlayerRef): void;
  /** The players, or null after focusing the first wrong name, which scrolls its error into view. */
  submit(): PlayerRef[] | null;
}

/** Names are held by label (A1 to B2), so they survive a change between singles and doubles. */
export function usePlayerForm(
  type: MatchType,
  initial: PlayerRef[],
  candidates: PlayerSuggestion[],
): PlayerForm {
  const { t } = useTranslation();
  const labels = Array.from({ length: playerCount(type) }, (_, player) => playerLabel(type, player));
  const [entries, setEntries] = useState<Record<string, Entry | undefined>>(() =>
    Object.fromEntries(labels.map((label, player) => [label, initial[player]])),
  );
  const [typingIn, setTypingIn] = useState<string>();
  const [wasSubmitted, setSubmitted] = useState(false);

  const nameAt = (label: string): string => entries[label]?.name ?? '';
  const isValid = (label: string): boolean => optionalNameSchema.safeParse(nameAt(label)).success;
  const matching = (label: string): PlayerSuggestion[] =>
    candidates
      .filter(
        ({ name, userId }) =>
          comparable(name).includes(comparable(nameAt(label))) &&
          !labels.some((other) =>
            userId ? entries[other]?.userId === userId : comparable(nameAt(other)) === comparable(name),
          ),
      )
      .slice(0, MAX_SUGGESTIONS);
  const target =
    labels.find((label) => label === typingIn && matching(label).length > 0) ??
    labels.find((label) => !nameAt(label));
  const replace = (label: string, entry: Entry): void =>
    setEntries({ ...entries, [label]: { ...entry, version: (entries[label]?.version ?? 0) + 1 } });

  return {
    field: (label) => ({
      key: `${label}-${entries[label]?.version ?? 0}`,
      autoFocus: entries[label]?.autoFocus,
      defaultValue: nameAt(label),
      error: wasSubmitted && !isValid(label) ? t('common.tooLong', { limit: LIMITS.nameLength }) : undefined,
      onFocus: () => setTypingIn(label),
      onChangeText: (name) =>
        setEntries((current) => ({ ...current, [label]: { name, version: current[label]?.version } })),
    }),
    hasNames: Object.keys(entries).some((label) => cleanLine(nameAt(label))),
    suggestions: target ? matching(target) : [],
    pick({ name, userId }) {
      if (target) replace(target, { name, userId });
      setTypingIn(undefined);
    },
    submit() {
      setSubmitted(true);
      const wrong = labels.find((label) => !isValid(label));
      if (wrong) {
        replace(wrong, { name: nameAt(wrong), autoFocus: true });
        return null;
      }
      return labels.map((label) => ({
        name: optionalNameSchema.parse(nameAt(label)),
        userId: entries[label]?.userId,
      }));
    },
  };
}
