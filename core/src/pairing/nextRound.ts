import { LIMITS } from '../common/limits';
import { annealSeats } from './anneal';
import { attendanceByRound } from './attendance';
import { openCourts, roundCapacity } from './capacity';
import { cheapestMatchUps, repeatCosts } from './costs';
import { designedSeats } from './designs';
import { activeEntrants, entrantKey, entrantsPerCourt, type Entrant } from './entrants';
import { furthestOpenings, LARGEST_SMALL_GROUP } from './lookAhead';
import { queueRanks, replayTurns } from './queue';
import { seededRandom, shuffled } from './random';
import type { CourtGame, PairingInput, Round } from './types';

/** Doubles plans less far, since steering its partners towards a distant round costs variety in opponents now. */
const HORIZONS = { rotating: 10, fixed: 30, singles: 30 };

function checkInput({ courts, roster }: PairingInput): void {
  if (!Number.isInteger(courts) || courts < 1 || courts > LIMITS.courtsPerSession) {
    throw new RangeError(`A session has 1 to ${LIMITS.courtsPerSession} courts, not ${courts}.`);
  }
  if (new Set(roster.map(({ id }) => id)).size < roster.length) {
    throw new RangeError('Each player on the roster needs an id of their own.');
  }
}

/**
 * The entrants who play, as indexes into `entrants`, in seat order. A ready-made schedule is followed where one fits.
 * Otherwise the round is annealed, and a small group keeps that round unless another puts off a repeat for longer.
 */
function chooseSeats(input: PairingInput, entrants: readonly Entrant[]): readonly number[] {
  const { format, seed, rounds } = input;
  const { courtsUsed, canMixGroups } = roundCapacity(input);
  if (courtsUsed === 0) return [];

  const keys = entrants.map(entrantKey);
  const history = attendanceByRound(format, rounds, entrants);
  const designed = designedSeats(format, courtsUsed, keys, history);
  if (designed) return designed;

  const randomBelow = seededRandom(seed, rounds.length + 1);
  const turns = replayTurns(history, keys);
  const mixGroups = canMixGroups && input.mixGroups === true;
  const ranks = queueRanks(turns, mixGroups);
  const queue = shuffled([...keys.keys()], randomBelow).sort((a, b) => ranks[a]! - ranks[b]!);
  const seatsPerCourt = entrantsPerCourt(format);
  const costs = repeatCosts(format, keys, rounds);
  const places = courtsUsed * seatsPerCourt;
  const annealed = annealSeats({ queue, ranks, places, seatsPerCourt, costs }, randomBelow);
  if (keys.length > LARGEST_SMALL_GROUP) return annealed;

  const openings = furthestOpenings(
    {
      turns,
      pairings: costs.pairings,
      places,
      mixGroups,
      roundsPlayed: rounds.length,
      horizon: HORIZONS[format],
      seed,
    },
    annealed,
  );
  return format === 'rotating' && openings[0] !== annealed ? cheapestMatchUps(openings, costs) : openings[0]!;
}

/**
 * Draws the round after `input.rounds`. It has no courts when there are not enough players.
 * The same input gives the same round. A court count outside 1 to 8, or a repeated id, throws a `RangeError`.
 */
export function nextRound(input: PairingInput): Round {
  checkInput(input);
  const listed = activeEntrants(input.format, input.roster);
  // Sorted first, so that reordering the roster does not change the draw.
  const sorted = [...listed].sort((a, b) => (entrantKey(a) < entrantKey(b) ? -1 : 1));
  const entrants = shuffled(sorted, seededRandom(input.seed, 0));
  const playing = chooseSeats(input, entrants).flatMap((entrant) => entrants[entrant]!);

  const teamSize = input.format === 'singles' ? 1 : 2;
  const courtNumbers = openCourts(input);
  const courts: CourtGame[] = [];
  for (let first = 0; first < playing.length; first += 2 * teamSize) {
    courts.push({
      court: courtNumbers[courts.length]!,
      teamA: playing.slice(first, first + teamSize),
      teamB: playing.slice(first + teamSize, first + 2 * teamSize),
    });
  }
  const onCourt = new Set(playing);
  return {
    number: (input.rounds.at(-1)?.number ?? 0) + 1,
    courts,
    resting: listed.flat().filter((id) => !onCourt.has(id)),
  };
}
