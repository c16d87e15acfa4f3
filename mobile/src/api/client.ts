import {
  codeSentSchema,
  dailyPhotosSchema,
  errorSchema,
  PATHS,
  PHOTO_FIELD,
  sessionSchema,
  uploadedSchema,
} from '@hanken/contract';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SECOND } from '../domain/time';
import type { Backend } from './backend';
import { BackendError } from './backendError';
import { readCatalog } from './readCatalog';

const TIMEOUT = 10 * SECOND;
/** Android times the whole call, and a photo or the catalog is slow on a crowded network. */
const TRANSFER_TIMEOUT = 90 * SECOND;

/** `Retry-After` is a number of seconds or a date. */
function secondsToWait(header: string | undefined): number | undefined {
  const seconds = Number(header) || (Date.parse(header ?? '') - Date.now()) / SECOND;
  return seconds > 0 ? seconds : undefined;
}

function fail(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  throw new BackendError(
    response && {
      status: response.status,
      code: errorSchema.safeParse(response.data).data?.code,
      retryAfterSeconds: secondsToWait(response.headers['retry-after']),
    },
  );
}

function answerOf<T>(
  request: Promise<AxiosResponse>,
  parse: (data: unknown) => T | Promise<T>,
): Promise<T> {
  return request.then(({ data }) => parse(data)).catch(fail);
}

/** A Wi-Fi login page answers 200 to anything, so only a 204 means that it was done. */
async function done(request: Promise<AxiosResponse>): Promise<void> {
  if ((await request.catch(fail)).status !== 204) {
    throw new BackendError();
  }
}

function bearer(token?: string): AxiosRequestConfig {
  return { headers: { Authorization: token && `Bearer ${token}` } };
}

export function createClient(apiUrl: string): Backend {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT });
  return {
    async requestCode(intent, email, language) {
      const headers = { 'Accept-Language': language };
      await answerOf(http.post(PATHS[intent], { email }, { headers }), codeSentSchema.parse);
    },
    signIn: (email, code) => answerOf(http.post(PATHS.login, { email, code }), sessionSchema.parse),
    signOut: token => done(http.post(PATHS.logout, {}, bearer(token))),
    deleteAccount: token => done(http.delete(PATHS.account, bearer(token))),

    catalog: since =>
      answerOf(
        http.get(PATHS.catalog, { params: { since }, timeout: TRANSFER_TIMEOUT }),
        readCatalog,
      ),

    dailyPhotos: () => answerOf(http.get(PATHS.dailyPhotos), dailyPhotosSchema.parse),
    async upload(token, fields, uri) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      // React Native's FormData takes a file by its address, where the standard one takes a Blob.
      form.append(PHOTO_FIELD, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
      const options = { ...bearer(token), timeout: TRANSFER_TIMEOUT };
      return (await answerOf(http.postForm(PATHS.photos, form, options), uploadedSchema.parse)).key;
    },
    withdraw: ids => done(http.post(PATHS.withdrawals, { ids })),
    report: (key, reason, token) => done(http.post(PATHS.reports(key), { reason }, bearer(token))),
    uriOf: (key, size) => http.getUri({ url: PATHS[size](key) }),
  };
}
