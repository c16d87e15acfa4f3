import { noop } from 'es-toolkit';
import type { ViewCapture } from '../../device/views';
import { Refusal } from '../../domain/refusal';
import { FORMATS, type CardFormat } from '../../domain/share/formats';
import type { CoreStores, Feature } from '../coreStores';

const FOLDER = 'cards';

interface CardJob {
  /** Goes into the files' names, so it is plain ASCII. */
  name: string;
  format: CardFormat;
  /** Each puts one card on the screen, and gives its view once that is fully drawn. */
  cards: (() => Promise<Parameters<ViewCapture['capture']>[0]>)[];
}

export interface ShareStores {
  /** Renders the cards to PNG one after another, then offers them all in the share sheet. */
  shareCards(job: CardJob): Promise<'shared' | 'cancelled'>;
}

export function createShare({ device }: CoreStores): Feature<ShareStores> {
  const { cache, viewCapture, shareSheet } = device;

  async function render({ name, format, cards }: CardJob): Promise<string[]> {
    // The app that got the last cards may read them long after the sheet closed, so they go only now.
    await cache.remove(FOLDER);
    // A new address each time, since other apps keep what they read from an old one.
    const stem = `${FOLDER}/${Date.now()}/hanken-${name}`;
    const uris: string[] = [];
    for (const show of cards) {
      const path = cards.length === 1 ? `${stem}.png` : `${stem}-${uris.length + 1}.png`;
      await cache.copyIn(await viewCapture.capture(await show(), FORMATS[format]), path);
      uris.push(cache.uriOf(path));
    }
    return uris;
  }

  const refuse = (key: string) => (): never => {
    throw new Refusal(key);
  };

  return {
    stores: {
      async shareCards(job) {
        const uris = await render(job).catch(refuse('shareCard.failed'));
        return shareSheet.share(uris, 'image/png').catch(refuse('shareCard.noSheet'));
      },
    },

    // Erasing everything restarts the app, so no card outlives the log that it shows.
    start() {
      cache.remove(FOLDER).catch(noop);
      return noop;
    },
  };
}
