import type { ByTeam, Team } from '@pickleball/core/scoring/types';
import { parsePoints, type Score } from '@pickleball/core/sessions/gameScores';
import { useState } from 'react';
import type { PadKey } from './NumberPad';

export interface ScoreEntry {
  texts: ByTeam<string>;
  score: Score;
  isChanged: boolean;
  /** The team whose points the pad writes. */
  active: Team;
  activate(team: Team): void;
  write(team: Team, text: string): void;
  press(key: PadKey): void;
}

export function useScoreEntry(saved: Score): ScoreEntry {
  const savedTexts: ByTeam<string> = [String(saved.scoreA ?? ''), String(saved.scoreB ?? '')];
  const [texts, setTexts] = useState(savedTexts);
  const [active, setActive] = useState<Team>(0);
  // The first digit after choosing a team replaces its points, so that a correction needs no erasing.
  const [replaces, setReplaces] = useState(true);

  function activate(team: Team): void {
    setActive(team);
    setReplaces(true);
  }

  function write(team: Team, text: string): void {
    setTexts(([a, b]) => (team ? [a, text] : [text, b]));
    setReplaces(false);
  }

  function press(key: PadKey): void {
    if (key === 'otherTeam') return activate(active ? 0 : 1);
    if (key === 'erase') return write(active, texts[active].slice(0, -1));
    const points = parsePoints(`${replaces ? '' : texts[active]}${key}`);
    if (points !== undefined) write(active, String(points));
  }

  return {
    texts,
    score: { scoreA: parsePoints(texts[0]), scoreB: parsePoints(texts[1]) },
    isChanged: texts.some((text, team) => text !== savedTexts[team]),
    active,
    activate,
    write,
    press,
  };
}
