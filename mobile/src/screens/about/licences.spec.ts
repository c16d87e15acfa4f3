import licences from '../../../assets/licences.json';
import credits from '../../../assets/licences/credits.json';
import manifest from '../../../package.json';

it('credits every dependency of the app: `npm run licences` brings the list up to date', () => {
  const credited = licences.libraries.map(({ name }) => name);
  const shipped = [
    ...Object.keys(manifest.dependencies),
    ...credits.native.map(({ name }) => name),
  ];
  const others = shipped.filter(name => !credited.includes(name));
  expect(others.filter(name => !name.startsWith('@hanken/'))).toEqual([]);
});
