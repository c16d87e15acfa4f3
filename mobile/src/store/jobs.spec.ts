import { range } from 'es-toolkit';
import { backupOf, filesIn } from '../../../test/support/backups';
import { launchPro, previewFile } from '../../../test/support/imports';
import { addDays } from '../domain/time';

const DAYS = 250;

async function readyToImport() {
  const app = await launchPro();
  const rows = range(DAYS).map(day => `${addDays('2020-01-01', day)},富士急,Fujiyama`);
  await previewFile(app, ['date,park,ride', ...rows]);
  return app;
}

it('makes a backup wait for the import that is being saved', async () => {
  const app = await readyToImport();
  const [, file] = await Promise.all([app.importer.commit(), backupOf(app)]);
  expect(filesIn(file)['hanken.json'].visits).toBe(DAYS);
});

it('cancels a waiting job, but never one that is changing the log', async () => {
  const app = await readyToImport();
  const jobs = [app.importer.commit(), app.backUp(async () => true)];
  app.jobs.cancel();
  await Promise.all(jobs);
  expect(app.log.history()).toHaveLength(DAYS);
  expect(app.device.shared).toEqual([]);
});
