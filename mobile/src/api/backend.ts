import type {
  Catalog,
  CommunityPhoto,
  ReportReason,
  Session,
  Takedowns,
  UploadRequest,
} from '@hanken/contract';
import type { SignInIntent } from '../domain/community/signIn';
import type { Language } from '../domain/settings';

/** All that the app ever sends or fetches. Every call that fails rejects with a `BackendError`. */
export interface Backend {
  requestCode(intent: SignInIntent, email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<Session>;
  signOut(unsignedToken: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Its lists are empty unless its version is above `since`. */
  catalog(since: number): Promise<Catalog>;
  dailyPhotos(): Promise<CommunityPhoto[]>;
  /** Sends the JPEG at `uri`, and gives its public key. */
  upload(token: string, fields: Required<UploadRequest>, uri: string): Promise<string>;
  withdraw(ids: string[]): Promise<void>;
  takedowns(ids: string[]): Promise<Takedowns>;
  report(key: string, reason: ReportReason, token?: string): Promise<void>;
  uriOf(key: string, size: 'image' | 'thumbnail'): string;
}
