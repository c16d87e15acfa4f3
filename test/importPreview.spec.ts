import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import expected from './fixtures/imports/expected.json';

jest.setTimeout(60_000);

const run = (...args) =>
  promisify(execFile)('npm', ['run', '-s', 'import:preview', '--', ...args], {
    cwd: path.join(__dirname, 'fixtures/imports'),
  });
const preview = async file => JSON.parse((await run(file)).stdout);

describe('import:preview', () => {
  it.each(Object.entries(expected))('reads %s', async (file, { asks, rides }) => {
    const result = await preview(file);
    expect(result.rides).toEqual(rides);
    expect(result.questions.map(({ row }) => row)).toEqual(asks ? [2] : []);
    for (const word of asks?.toLowerCase().split(' ') ?? []) {
      expect(result.questions[0].reason.toLowerCase()).toContain(word);
    }
  });

  it('reads a second sheet with merged cells, a formula, rich text and 1904 dates', async () => {
    expect(await preview('workbook.xlsx')).toEqual({
      rides: expected['clean.csv'].rides,
      questions: [],
    });
  });

  it('says what is wrong with its argument', async () => {
    await expect(run()).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/^Usage/) });
    await expect(run('absent.csv')).rejects.toMatchObject({
      stdout: '',
      stderr: expect.stringContaining('absent.csv'),
    });
  });
});
