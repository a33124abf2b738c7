import { comparable } from '../common/text';
import { kilometresBetween, type Spot } from './geo';
import type { Venue } from './schema';

type Place = Pick<Venue, 'name' | 'lat' | 'lng'>;

const SAME_SITE_KM = 0.5;
const STEPS_PER_DEGREE = 1e4;

function spotOf({ lat, lng }: Spot): string {
  return `${Math.round(lat * STEPS_PER_DEGREE)} ${Math.round(lng * STEPS_PER_DEGREE)}`;
}

/** The same name at the same spot, to about 11 metres, is the same venue. */
export function fingerprintOf(place: Place): string {
  return `${spotOf(place)} ${comparable(place.name)}`;
}

export function placeOf(fingerprint: string): Place {
  const [lat, lng, ...words] = fingerprint.split(' ');
  return { name: words.join(' '), lat: Number(lat) / STEPS_PER_DEGREE, lng: Number(lng) / STEPS_PER_DEGREE };
}

/** Whether two names differ by a slip within one word, unlike "Hall A" and "Hall B" or "East Gym" and "West Gym". */
function isRespelling(one: string, another: string): boolean {
  const [a, b] = [comparable(one), comparable(another)];
  const shorter = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a.at(-1 - end) === b.at(-1 - end)) end++;
  const isSlip = (name: string): boolean =>
    /^[\p{sc=Latin}\p{P} ]{0,2}$/u.test(name.slice(start, name.length - end));
  return (
    /\p{sc=Latin}$/u.test(a.slice(0, start)) && !/\b[ivx]+$/.test(a.slice(0, start)) && isSlip(a) && isSlip(b)
  );
}

/** Finds the venue that a row corrects: one of its name close by, or one on its spot that was misspelt. */
export class CorrectableVenues<Known extends Place> {
  readonly #byNameOrSpot = new Map<string, Known[]>();
  readonly #taken = new Set<Known>();

  add(venue: Known): void {
    for (const key of [` ${comparable(venue.name)}`, spotOf(venue)]) {
      const venues = this.#byNameOrSpot.get(key) ?? [];
      venues.push(venue);
      this.#byNameOrSpot.set(key, venues);
    }
  }

  /** Those that the row could mean, and that no other row has taken. */
  meantBy(row: Place): Known[] {
    const free = (key: string): Known[] =>
      (this.#byNameOrSpot.get(key) ?? []).filter((venue) => !this.#taken.has(venue));
    return [
      ...free(` ${comparable(row.name)}`).filter((known) => kilometresBetween(known, row) < SAME_SITE_KM),
      ...free(spotOf(row)).filter((known) => isRespelling(known.name, row.name)),
    ];
  }

  /** Each venue is given once, and none where the row could mean several. */
  take(row: Place): Known | undefined {
    const [venue, rival] = this.meantBy(row);
    if (!venue || rival) return undefined;
    this.#taken.add(venue);
    return venue;
  }
}
