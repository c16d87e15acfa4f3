import { readCatalog, runBuild, runCheck, type CatalogPaths, type Report } from '@hanken/catalog';
import { Command } from 'commander';
import { onDatabase } from './on-database';

export function catalogCommand(): Command {
  const catalog = new Command('catalog').description('check and publish the park catalog');
  const add = (
    name: string,
    summary: string,
    run: (paths: CatalogPaths) => Promise<Report>,
  ): Command =>
    catalog
      .command(name)
      .description(summary)
      .option('--dir <folder>', 'the folder with the CSV files, if not catalog/')
      .action(async (paths: CatalogPaths) => print(await run(paths)));
  const snapshot = ['--snapshot <file>', "the app's bundled copy, if not the usual one"] as const;

  add('check', 'find faults in the files', runCheck).option(...snapshot);
  add('build', "stamp a new version and write the app's copy", runBuild).option(...snapshot);
  add('diff', 'show what publishing would change', runDiff);
  add('publish', 'make the files the live catalog', runPublish);
  return catalog;
}

async function runDiff({ dir }: CatalogPaths): Promise<Report> {
  const next = await readCatalog(dir);
  const { liveVersion, changes, refusals } = await onDatabase(({ publishing }) =>
    publishing.review(next),
  );
  const total = `Changes from live version ${liveVersion} to ${next.catalog.version}: ${changes.length}.`;
  const warnings = refusals.length > 0 ? ['Publishing would be refused:', ...refusals] : [];
  return { ok: refusals.length === 0, lines: [...changes, total, ...warnings] };
}

async function runPublish({ dir }: CatalogPaths): Promise<Report> {
  const next = await readCatalog(dir);
  const { liveVersion, changes, refusals } = await onDatabase(({ publishing }) =>
    publishing.publish(next),
  );
  if (refusals.length > 0) {
    return { ok: false, lines: [...refusals, 'Nothing was published.'] };
  }
  const { version } = next.catalog;
  const outcome =
    version === liveVersion
      ? `Version ${version} is already live.`
      : `Published version ${version}. Changes: ${changes.length}.`;
  return { ok: true, lines: [outcome] };
}

function print({ ok, lines }: Report): void {
  (ok ? console.log : console.error)(lines.join('\n'));
  process.exitCode = ok ? 0 : 1;
}
