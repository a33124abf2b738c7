const INDOOR = { icon: 'business', label: 'map.indoor' } as const;
const OUTDOOR = { icon: 'sunny', label: 'map.outdoor' } as const;

export function venueKind(indoor: boolean): typeof INDOOR | typeof OUTDOOR {
  return indoor ? INDOOR : OUTDOOR;
}
