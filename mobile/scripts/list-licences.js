// Writes assets/licences.json, which About shows. Run it after changing the app's dependencies:
//
//   npm run licences
//
// It lists what ships: every package in a release bundle, the app's own dependencies, some of which
// are native code alone, and what assets/licences/credits.json names because npm knows nothing of it.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { compact, sortBy, uniq, uniqBy } = require('es-toolkit');
const credits = require('../assets/licences/credits.json');
const { dependencies } = require('../package.json');

const MOBILE = path.join(__dirname, '..');

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

/** Licence files are wrapped for a terminal, and a phone wraps them again. */
function reflow(text) {
  const paragraphs = text
    .replace(/^[-=]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function bundledFolders(platform) {
  const scratch = fs.mkdtempSync(path.join(tmpdir(), 'licences-'));
  try {
    execFileSync(
      process.execPath,
      [
        path.join(folderOf('react-native'), 'cli.js'),
        ...['bundle', '--entry-file', 'index.js', '--platform', platform, '--max-workers', '2'],
        ...['--dev', 'false', '--minify', 'false', '--bundle-output', path.join(scratch, 'bundle')],
        ...['--sourcemap-output', path.join(scratch, 'map')],
      ],
      { cwd: MOBILE, env: { ...process.env, API_URL: 'https://api.hanken.example' } },
    );
    const { sources } = JSON.parse(read(scratch, 'map'));
    return compact(
      sources.map(file => file.match(/.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/)?.[0]),
    );
  } finally {
    fs.rmSync(scratch, { recursive: true });
  }
}

function folderOf(name) {
  return require.resolve
    .paths(name)
    .map(modules => path.join(modules, name))
    .find(fs.existsSync);
}

function describe(folder) {
  const { name, license, author } = JSON.parse(read(folder, 'package.json'));
  const files = fs.readdirSync(folder).filter(file => /^(licen[cs]e|notice)/i.test(file));
  // A package that comes with no text is credited as its manifest has it.
  const texts =
    files.length > 0
      ? files.map(file => read(folder, file))
      : compact([license, author?.name ?? author]);
  return { name, licence: license, text: reflow(texts.join('\n\n')) };
}

function credit({ name, licence, notice, file = `${licence}.txt` }) {
  const texts = compact([notice, file && read(MOBILE, 'assets/licences', file)]);
  return { name, licence, text: reflow(texts.join('\n\n')) };
}

const folders = uniq([
  ...Object.keys(dependencies)
    .filter(name => !name.startsWith('@hanken/'))
    .map(folderOf),
  ...['android', 'ios'].flatMap(bundledFolders),
]);
const licences = {
  assets: credits.assets.map(credit),
  libraries: sortBy(
    [...uniqBy(folders.map(describe), ({ name }) => name), ...credits.native.map(credit)],
    [({ name }) => name.toLowerCase()],
  ),
};
fs.writeFileSync(
  path.join(MOBILE, 'assets/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
