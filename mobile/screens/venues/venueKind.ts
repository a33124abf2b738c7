const INDOOR = { icon: 'business', label: 'venues.indoor' } as const;
const OUTDOOR = { icon: 'sunny', label: 'venues.outdoor' } as const;

export function venueKind(indoor: boolean): typeof INDOOR | typeof OUTDOOR {
  return indoor ? INDOOR : OUTDOOR;
}
