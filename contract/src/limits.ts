/** Every limit that the API states. Past one, it answers with a 4xx that names it. */
export const LIMITS = {
  bodyBytes: 16 * 1024,
  emailLength: 254,

  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  codesPerAddressPerHour: 5,
  codesPerAddressPerDay: 15,
  tokenDays: 180,

  photoBytes: 10 * 1024 * 1024,
  photoPixels: 25_000_000,
  photoLongEdge: 1600,
  thumbnailLongEdge: 480,
  earliestTakenOn: '1900-01-01',
  photosPerAccountPerDay: 30,
  reportsPerAccountPerDay: 30,
  idsPerRequest: 100,
  dailyPhotos: 20,

  // A client is one IPv4 address or IPv6 network. A park's Wi-Fi puts many people behind one.
  codesPerClientPerHour: 60,
  guessesPerClientPerHour: 300,
  uploadsPerClientPerHour: 600,
  reportsPerClientPerHour: 60,
  withdrawalsPerClientPerHour: 2000,
} as const;
