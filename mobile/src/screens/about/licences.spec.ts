import licences from '../../../assets/licences.json';
import manifest from '../../../package.json';

it('credits every dependency of the app: `npm run licences` brings the list up to date', () => {
  const credited = licences.libraries.map(({ name }) => name);
  const others = Object.keys(manifest.dependencies).filter(name => !credited.includes(name));
  expect(others.filter(name => !name.startsWith('@hanken/'))).toEqual([]);
});
