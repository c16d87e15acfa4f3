import {
  photoKeySchema,
  reportRequestSchema,
  tagSchema,
  type CommunityPhoto,
  type ReportReason,
} from '@hanken/contract';
import { union, without } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Backend } from '../../api/backend';
import { isRefusal } from '../../api/backendError';
import { MINUTE } from '../../domain/time';
import type { Online } from '../account/online';
import { createRecordStore, type ReadonlyStore } from '../recordStore';

const REFRESH_EVERY = 30 * MINUTE;

const hiddenSchema = z.object({
  reportedKeys: z.array(photoKeySchema),
  blockedTags: z.array(tagSchema),
  /** `by` is the tag of the account that made the report. */
  unsentReports: z.array(
    reportRequestSchema.extend({ key: photoKeySchema, by: tagSchema.nullable() }),
  ),
});

interface DailyState {
  /** What may be shown now: none while switched off or offline, or after a failed fetch. */
  photos: CommunityPhoto[];
  blockedTags: string[];
}

export interface DailyStore extends ReadonlyStore<DailyState>, Pick<Backend, 'uriOf'> {
  open(): Promise<void>;
  /** Hides the photo at once, and tells the moderators as soon as the network allows. */
  report(photo: CommunityPhoto, reason: ReportReason): Promise<void>;
  /** Hides every photo that has this tag. The server is not told. */
  block(tag: string): Promise<void>;
  unblock(tags: string[]): Promise<void>;
}

export function createDailyStore(online: Online): DailyStore {
  const { backend, background, session, settings, faults } = online;
  const hidden = createRecordStore(online, 'hiddenPhotos', hiddenSchema, {
    reportedKeys: [],
    blockedTags: [],
    unsentReports: [],
  });
  const { setState, ...store } = createStore<DailyState>(() => ({ photos: [], blockedTags: [] }));
  let drawn: CommunityPhoto[] = [];

  // Settings that could not be read may have said "off".
  const isEnabled = (): boolean =>
    settings.getState().dailyPhotosEnabled && !faults.getState().settings;

  function publish(): void {
    const { reportedKeys, blockedTags } = hidden.getState();
    const tags = [...blockedTags, ...session.installation.getState().ownTags];
    // A signal that returns may carry nothing, so only a new answer brings the photos back.
    if (!isEnabled() || !background.connection.getState().isOnline) {
      drawn = [];
    }
    const photos = drawn.filter(
      ({ key, tag }) => !reportedKeys.includes(key) && !tags.includes(tag),
    );
    setState({ photos, blockedTags });
  }

  const refresh = background.add(async () => {
    try {
      drawn = isEnabled() ? await backend.dailyPhotos() : [];
      return REFRESH_EVERY;
    } catch (error) {
      drawn = [];
      throw error;
    } finally {
      publish();
    }
  });

  const sendReports = background.add(async () => {
    const [report] = hidden.getState().unsentReports;
    if (!report) {
      return;
    }
    const { account } = session.getState();
    const send = (token?: string): Promise<void> =>
      backend.report(report.key, report.reason, token);
    try {
      await (account?.tag === report.by ? session.callAs(account, send) : send());
    } catch (error) {
      // After a 401 it goes again with no token, and after a 429 later.
      if (!isRefusal(error) || [401, 429].includes(error.status)) {
        throw error;
      }
    }
    await hidden.update(state => ({ ...state, unsentReports: state.unsentReports.slice(1) }));
    return 0;
  });

  [hidden, session.installation, background.connection].forEach(each => each.subscribe(publish));
  settings.subscribe((now, before) => {
    if (now.dailyPhotosEnabled !== before.dailyPhotosEnabled) {
      publish();
      refresh();
    }
  });

  return {
    ...store,
    open: hidden.open,
    uriOf: (key, size) => backend.uriOf(key, size),

    async report({ key }, reason) {
      const by = session.getState().account?.tag ?? null;
      await hidden.update(state => ({
        ...state,
        reportedKeys: union(state.reportedKeys, [key]),
        unsentReports: [...state.unsentReports, { key, reason, by }],
      }));
      sendReports();
    },

    block: tag =>
      hidden.update(state => ({ ...state, blockedTags: union(state.blockedTags, [tag]) })),

    unblock: tags =>
      hidden.update(state => ({ ...state, blockedTags: without(state.blockedTags, ...tags) })),
  };
}
