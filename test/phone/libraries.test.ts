import { readdirSync } from 'node:fs';
import path from 'node:path';
import credits from '../../mobile/assets/licences/credits.json';
import { dependencies } from '../../mobile/package.json';
import { autolink, reactNative, read, ROOT, scratchFolder, SLOW_MS } from './project';

jest.setTimeout(SLOW_MS);

const scratch = scratchFolder();
const WITHOUT_NATIVE_CODE = ['react-native', 'react-native-modal-datetime-picker'];
const libraries = Object.keys(dependencies).filter(
  name => name.includes('react-native') && !WITHOUT_NATIVE_CODE.includes(name),
);

test('every native library is autolinked on both platforms', async () => {
  const linked = Object.entries(await autolink())
    .filter(([, { platforms }]) => platforms.ios && platforms.android)
    .map(([name]) => name);
  expect(linked).toEqual(expect.arrayContaining(libraries));
});

test('About credits every library that Gradle or CocoaPods is asked for', async () => {
  const linked = Object.values(await autolink()).map(({ platforms }) => platforms);
  const gradle = linked.flatMap(({ android }) =>
    readdirSync(android!.sourceDir)
      .filter(file => file.startsWith('build.gradle'))
      .map(file => read(android!.sourceDir, file)),
  );
  const asked = [
    ...gradle.join('\n').matchAll(/^\s*(?:implementation|api)\W+(?:group: ')?(\w+\.[\w.-]+)[:']/gm),
    // Subspecs, which say `ss.dependency`, are not installed.
    ...linked.flatMap(({ ios }) => [
      ...read(ios!.podspecPath).matchAll(/\bs\.dependency\W+([\w-]+)/g),
    ]),
  ].map(([, name]) => name);
  const fromNpm = /^(com\.facebook\.react|io\.github\.react-native|React|RCT|RN|hermes)/;
  const credited = credits.native.flatMap(({ covers = [] }) => covers);

  expect(asked).toEqual(expect.arrayContaining(['net.lingala.zip4j', 'SSZipArchive']));
  expect(
    asked.filter(name => !fromNpm.test(name) && !credited.some(start => name.startsWith(start))),
  ).toEqual([]);
});

test("codegen writes every library's native interface", async () => {
  await reactNative(['codegen', '--platform', 'all', '--outputPath', scratch]);
  const files = readdirSync(scratch, { recursive: true, encoding: 'utf8' });
  const specs = libraries.flatMap(
    name => JSON.parse(read(ROOT, 'node_modules', name, 'package.json')).codegenConfig ?? [],
  );
  const missing = specs.filter(
    spec => !spec.includesGeneratedCode && !files.some(file => file.includes(spec.name)),
  );

  expect(missing).toEqual([]);
  expect(files.map(file => path.extname(file))).toEqual(expect.arrayContaining(['.java', '.mm']));
});

test.each(readdirSync(path.join(ROOT, 'patches')))('%s is applied', patch => {
  const diffs = read(ROOT, 'patches', patch)
    .split(/^diff --git .*\n/m)
    .slice(1);
  expect(diffs).not.toHaveLength(0);

  for (const diff of diffs) {
    const [header, ...hunks] = diff.split(/^@@ .*\n/m);
    const [, file] = header.match(/^\+\+\+ b\/(.+)$/m)!;
    const patched = hunks.map(hunk => hunk.replace(/^-.*\n/gm, '').replace(/^[+ ]/gm, ''));
    expect(patched.filter(text => !read(ROOT, file).includes(text))).toEqual([]);
  }
});
