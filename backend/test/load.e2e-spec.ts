import { holdLoadThrough } from './support/load';
import { startProxy } from './support/proxy';
import { useStage } from './support/stage';

const stage = useStage();

// restart/ does the same to a PostgreSQL that really stops.
it('loses nothing that it acknowledged when its database is cut off under load', async () => {
  const proxy = await startProxy(stage.settings.DATABASE_URL);
  stage.closers.push(proxy.stop);
  const { uploads } = await holdLoadThrough(stage, {
    settings: { DATABASE_URL: proxy.url },
    outages: 2,
    stop: proxy.cut,
    start: proxy.mend,
    uploadsBetween: 40,
    photoWidth: 64,
  });
  expect(uploads.stored).toBeGreaterThan(0);
});
