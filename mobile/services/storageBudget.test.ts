import { followLog, recordMark, type Recorded } from '@pickleball/core/analysis/recording';
import { storablePoint } from '@pickleball/core/analysis/taps';
import { seededRandom } from '@pickleball/core/pairing/random';
import { matchKind } from '@pickleball/core/replica/matchKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '@/lib/ids';
import { pruneRecorders, RECORDINGS_KEPT, writeRecorder } from './recordingStorage';
import { device } from './recordStorage';

/** Counted in characters of keys and values. */
const BUDGET = 5 * 1024 * 1024;
const SYNC_BOOKKEEPING = 100;
const SETUP = { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 };
const START = Date.UTC(2025, 0);
const RALLY_MS = 25_000;
const random = seededRandom(7, 0);

function newMatch(mode) {
  const players = [1, 2, 3, 4].map((number) => ({ name: `Firstname Lastname ${number}`, userId: newId() }));
  return {
    id: newId(),
    createdAt: START,
    updatedAt: START,
    setup: SETUP,
    mode,
    players,
    log: [],
    sessionId: newId(),
  };
}

const isOver = ({ log }) => scoreMatch(SETUP, log).ending !== null;

function scoredGame() {
  const match = newMatch('score');
  while (!isOver(match))
    match.log.push({ kind: 'rally', winnerTeam: random(2), at: START + (match.log.length + 1) * RALLY_MS });
  return match;
}

/** Rallies of 3 to 19 strokes, with every bounce marked, which is more than a recorder has time for. */
function analysedGame(): Recorded {
  let game = { match: newMatch('analysis'), recording: followLog(undefined, [], newId()) };
  while (!isOver(game.match)) {
    const { id: rallyId } = game.recording.open;
    const at = START + (game.match.log.length + 1) * RALLY_MS;
    const { servingTeam, firstEndTeam } = scoreMatch(SETUP, game.match.log);
    const add = (fields) => {
      const mark = { id: newId(), ts: at, source: 'recorder', ...fields };
      game = recordMark(game, { rallyId, mark }, { rallyId: newId(), at });
    };
    for (let stroke = 0, strokes = 2 + random(17); stroke < strokes; stroke++) {
      const isFar = (stroke % 2 === 0) === (servingTeam === firstEndTeam);
      const spot = storablePoint({ x: random(100) / 100, y: (isFar ? 0 : 0.7) + random(30) / 100 });
      if (stroke > 0) add({ kind: 'bounce', ...spot });
      add({ kind: 'hit', ...spot });
    }
    add({ kind: random(2) ? 'doubleBounce' : 'kitchenFault' });
  }
  return game;
}

test("1,000 score-mode games and 100 analysis games fit in the web's storage", async () => {
  const storage = recordStore(device, matchKind, newId());
  let shots = 0;
  for (let game = 0; game < 1000; game++) await storage.write(scoredGame());
  for (let game = 0; game < 100; game++) {
    const { match, recording } = analysedGame();
    await pruneRecorders(match.id);
    await writeRecorder(match.id, { recording, roomKey: newId() });
    await storage.write(match);
    shots += match.log.flatMap((rally) => rally.shots).length;
  }

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const used = stored.reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  expect((await storage.list()).summaries).toHaveLength(1100);
  expect(shots / 100).toBeGreaterThan(600);
  expect(stored.filter(([key]) => key.startsWith('recording/'))).toHaveLength(RECORDINGS_KEPT);
  expect(used + 1100 * SYNC_BOOKKEEPING).toBeLessThan(BUDGET);
});
