import { parseArgs } from 'node:util';
import { runBuild, runCheck, type Report } from './commands';

const USAGE = 'Usage: npm run catalog -- check|build [--dir FOLDER] [--snapshot FILE]';

async function run(): Promise<Report> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { dir: { type: 'string' }, snapshot: { type: 'string' } },
  });
  switch (positionals.join(' ')) {
    case 'check':
      return runCheck(values);
    case 'build':
      return runBuild(values);
    default:
      return { ok: false, lines: [USAGE] };
  }
}

void run()
  .catch((error: Error) => ({ ok: false, lines: [error.message] }))
  .then(({ ok, lines }) => {
    (ok ? console.log : console.error)(lines.join('\n'));
    process.exitCode = ok ? 0 : 1;
  });
