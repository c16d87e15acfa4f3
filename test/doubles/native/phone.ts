import { AppState, Platform } from 'react-native';
import type { PhoneStorage } from '../phoneStorage';

export const PLATFORMS = ['ios', 'android'] as const;

function freshPhone() {
  return {
    files: new Map<string, Buffer>(),
    folders: new Set(['/app/Documents', '/app/Caches']),
    databases: new Map<string, PhoneStorage>(),
    keychain: new Map<string, { password: string; accessible?: string }>(),
    /** False after Android restores the keychain's data without its key. */
    canDecrypt: true,
    connected: true as boolean | null,
    connectionListeners: new Set<() => void>(),
    pollsGoogle: true,
    /** What each request for the position meets, in turn. */
    location: ['fix'] as ('fix' | 'denied' | 'timeout' | 'silence')[],
    /** What the user does with the next picker or share sheet. */
    user: 'accepts' as 'accepts' | 'cancels',
    /** The error code that the next picker gives. */
    pickerError: null as string | null,
    shared: [] as { files: string[]; type?: string; several: boolean }[],
  };
}

/** The state behind the doubles of the native libraries. */
export const phone = freshPhone();

export function resetPhone(os: (typeof PLATFORMS)[number] = 'ios') {
  Object.assign(phone, freshPhone());
  Platform.OS = os;
  AppState.currentState = 'active';
}

export function setConnected(connected: boolean | null) {
  phone.connected = connected;
  phone.connectionListeners.forEach(listener => listener());
}

export interface Picture {
  format: string;
  width: number;
  height: number;
  position?: string;
}

/** A picture's file holds its description in place of pixels. */
export function savePicture(path: string, picture: Picture) {
  phone.files.set(path, Buffer.from(JSON.stringify(picture)));
  return `file://${path}`;
}

export function pictureAt(uri: string): Picture {
  const file = uri.startsWith('file://') && phone.files.get(uri.slice('file://'.length));
  if (!file) {
    throw new Error(`No picture at ${uri}`);
  }
  return JSON.parse(file.toString());
}
