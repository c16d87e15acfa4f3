import {
  codeSentSchema,
  dailyPhotosSchema,
  errorSchema,
  PATHS,
  PHOTO_FIELD,
  sessionSchema,
  takedownsSchema,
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
  const http = axios.create({ baseURL: apiUrl });

  // The phone's own timeout is not enough: iOS starts it again with every byte that arrives, and
  // Android starts it only once the request is among the first five to its host.
  function send(url: string, config: AxiosRequestConfig = {}): Promise<AxiosResponse> {
    const { timeout = TIMEOUT } = config;
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), timeout);
    return http
      .request({ ...config, url, timeout, signal: controller.signal })
      .finally(() => clearTimeout(deadline));
  }

  const post = (url: string, data: object, config?: AxiosRequestConfig): Promise<AxiosResponse> =>
    send(url, { ...config, method: 'POST', data });

  return {
    async requestCode(intent, email, language) {
      const headers = { 'Accept-Language': language };
      await answerOf(post(PATHS[intent], { email }, { headers }), codeSentSchema.parse);
    },
    signIn: (email, code) => answerOf(post(PATHS.login, { email, code }), sessionSchema.parse),
    signOut: unsignedToken => done(post(PATHS.logout, { unsignedToken })),
    deleteAccount: token => done(send(PATHS.account, { ...bearer(token), method: 'DELETE' })),

    catalog: since =>
      answerOf(send(PATHS.catalog, { params: { since }, timeout: TRANSFER_TIMEOUT }), readCatalog),

    dailyPhotos: () => answerOf(send(PATHS.dailyPhotos), dailyPhotosSchema.parse),
    async upload(token, fields, uri) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      // React Native's FormData takes a file by its address, where the standard one takes a Blob.
      form.append(PHOTO_FIELD, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
      const headers = { ...bearer(token).headers, 'Content-Type': 'multipart/form-data' };
      const request = post(PATHS.photos, form, { headers, timeout: TRANSFER_TIMEOUT });
      return (await answerOf(request, uploadedSchema.parse)).key;
    },
    withdraw: ids => done(post(PATHS.withdrawals, { ids })),
    takedowns: ids => answerOf(post(PATHS.takedowns, { ids }), takedownsSchema.parse),
    report: (key, reason, token) => done(post(PATHS.reports(key), { reason }, bearer(token))),
    uriOf: (key, size) => http.getUri({ url: PATHS[size](key) }),
  };
}
