import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sumBy } from 'es-toolkit';

interface Counts {
  passed: number;
  failed: number;
}

/** How to ask a test runner for a JSON report, and how to read it. */
interface Runner {
  args(report: string): string[];
  count(json: string): Counts;
}

const JEST: Runner = {
  args: report => ['--json', `--outputFile=${report}`],
  count(json) {
    const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(json);
    return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
  },
};

const PLAYWRIGHT: Runner = {
  args: () => ['--reporter=list,json'],
  count(json) {
    const { expected, flaky, unexpected } = JSON.parse(json).stats;
    return { passed: expected + flaky, failed: unexpected };
  },
};

const PARTS: [script: string, runner?: Runner][] = [
  ['lint'],
  ['test:types'],
  ['test:unit', JEST],
  ['test:backend', JEST],
  ['test:phone', JEST],
  ['test:browser', PLAYWRIGHT],
];

function run(script: string, runner?: Runner): Counts {
  const folder = mkdtempSync(path.join(tmpdir(), 'hanken-test-'));
  const report = path.join(folder, 'report.json');
  const { status } = spawnSync('npm', ['run', script, '--', ...(runner?.args(report) ?? [])], {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const { passed, failed } =
    runner && existsSync(report)
      ? runner.count(readFileSync(report, 'utf8'))
      : { passed: 0, failed: 0 };
  rmSync(folder, { recursive: true });
  // A part that fails with no failed test, as lint or a crashed runner does, counts as one.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

const results = PARTS.map(([script, runner]) => ({ script, ...run(script, runner) }));
const failed = sumBy(results, part => part.failed);

console.log();
for (const part of results) {
  console.log(`${part.script.padEnd(14)}${part.failed > 0 ? 'FAILED' : 'ok'}`);
}
console.log(`\n${sumBy(results, part => part.passed)} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
