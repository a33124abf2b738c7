/** Text limits count characters, not UTF-16 units. */
export const LIMITS = {
  nameLength: 30,
  titleLength: 60,
  reviewLength: 1000,
  photosPerReview: 4,
  playersPerSession: 200,
  courtsPerSession: 8,
  eventsPerMatch: 5000,
  bytesPerMatch: 1_000_000,
  shotsPerRally: 200,
  bytesPerJsonRequest: 2_000_000,
  bytesPerPhoto: 15_000_000,
  pixelsPerPhoto: 64_000_000,
  rowsPerVenueImport: 100_000,
} as const;
