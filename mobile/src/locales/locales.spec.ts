import { flattenObject, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './en';
import { ja } from './ja';

const english = flattenObject(en);
const japanese = flattenObject(ja);
const placeholders = text => uniq([...text.matchAll(/{{(\w+)/g)].map(match => match[1])).sort();

it('gives no two tables the same section, which would hide one of them', () => {
  const sections = readdirSync(path.join(__dirname, 'en'))
    .filter(file =>
      readFileSync(path.join(__dirname, 'en/index.ts'), 'utf8').includes(
        `'./${path.parse(file).name}'`,
      ),
    )
    .flatMap(file => Object.values(jest.requireActual(`./en/${file}`)).flatMap(Object.keys));
  expect(sections.sort()).toEqual(Object.keys(en).sort());
});

it('asks for no value in Japanese that the English is not given', () => {
  const strays = Object.keys(japanese).filter(key =>
    placeholders(japanese[key]).some(
      name => name !== 'count' && !placeholders(english[key]).includes(name),
    ),
  );
  expect(strays).toEqual([]);
});

it('has a text for every key that a rule or a store names', () => {
  const keys = ['domain', 'storage', 'store', 'api'].flatMap(layer => {
    const root = path.join(__dirname, '..');
    return readdirSync(root, { recursive: true })
      .filter(file => file.startsWith(layer + path.sep) && /(?<!spec)\.ts$/.test(file))
      .flatMap(file => [
        ...readFileSync(path.join(root, file), 'utf8').matchAll(
          /Refusal\(\s*'([\w.]+)'|'(rules\.\w+)'/g,
        ),
      ])
      .map(match => match[1] ?? match[2]);
  });
  expect(keys).toContain('rules.future');
  expect(keys.filter(key => !(key in english || `${key}_other` in english))).toEqual([]);
});
