export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls the listener with the current state, then with every change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls the listener when the app leaves the foreground and when it returns. */
  subscribe(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** The newest handler goes first, and returns true to keep the press from older ones. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface Locale {
  /** The user's languages, best first, as ISO 639 codes such as `ja`. */
  languages(): string[];
  /** The phone's IANA time zone. */
  timeZone(): string;
}

export interface Keychain {
  /** Null when there is none, or when the phone can no longer decrypt it. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
