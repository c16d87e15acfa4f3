/** Where each request goes, below the API's address. Any of them can fail with an `ErrorBody`. */
export const PATHS = {
  /** POST `CodeRequest` → 200 `CodeSent` */
  register: '/auth/register',
  /** POST `LoginRequest` → 200 `Session`, or `CodeSent` if it had no code */
  login: '/auth/login',
  /** POST with a token, or `{unsignedToken}` → 204 */
  logout: '/auth/logout',
  /** DELETE with a token → 204. The account's photos and tokens go with it. */
  account: '/account',
  /** A web page that deletes an account without the app. */
  accountDeletionPage: '/account/delete',
  /** GET with `CatalogQuery` → 200 `Catalog`, whose lists are empty if there is nothing newer */
  catalog: '/catalog',
  /** POST `UploadRequest` and `PHOTO_FIELD` as multipart, with a token → 201 `Uploaded` */
  photos: '/photos',
  /** GET → 200 `CommunityPhoto[]` */
  dailyPhotos: '/photos/daily',
  /** POST `PhotoIds`, with no token → 204. An id that was never uploaded is refused from then on. */
  withdrawals: '/photos/withdrawals',
  /** POST `PhotoIds`, with no token → 200 `Takedowns`, by id, of those that were taken down */
  takedowns: '/photos/takedowns',
  /** GET → 200 JPEG; 404 while the photo is not yet eligible, and once withdrawn or hidden */
  image: (key: string): string => `/photos/${key}/image`,
  /** As `image`, but small. */
  thumbnail: (key: string): string => `/photos/${key}/thumbnail`,
  /** POST `ReportRequest`, with a token if there is one → 204 */
  reports: (key: string): string => `/photos/${key}/reports`,
} as const;
