import type { Attendance } from './attendance';
import { entrantsPerCourt } from './entrants';
import doublesDesigns from './pairing-designs.json';
import type { SessionFormat } from './types';

/** A whole schedule. Each round lists entrant numbers in seat order. */
type Design = readonly (readonly number[])[];

const DOUBLES_DESIGNS: Record<string, Design> = doublesDesigns;

/** The circle method: everyone meets once, and with an odd count everyone rests once. */
function roundRobin(count: number): Design {
  const circle = count % 2 === 0 ? count - 1 : count;
  return Array.from({ length: circle }, (_, round) => {
    const seats = circle < count ? [circle, round] : [];
    for (let step = 1; 2 * step < circle; step++) {
      seats.push((round + step) % circle, (round - step + circle) % circle);
    }
    return seats;
  });
}

function designFor(format: SessionFormat, count: number, courts: number): Design | undefined {
  if (format === 'rotating') return DOUBLES_DESIGNS[`${count}/${courts}`];
  return count - courts * entrantsPerCourt(format) <= 1 ? roundRobin(count) : undefined;
}

/** The next seats of a ready-made schedule, if one fits and every round so far has followed it. */
export function designedSeats(
  format: SessionFormat,
  courts: number,
  keys: readonly string[],
  history: readonly Attendance[],
): readonly number[] | undefined {
  const design = designFor(format, keys.length, courts);
  if (!design) return undefined;

  const followed = history.every(({ playing, resting }, index) => {
    const seats = design[index % design.length]!;
    return (
      playing.length === seats.length &&
      playing.length + resting.length === keys.length &&
      seats.every((entrant, seat) => keys[entrant] === playing[seat]) &&
      resting.every((key) => keys.includes(key))
    );
  });
  return followed ? design[history.length % design.length] : undefined;
}
