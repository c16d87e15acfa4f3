import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCatalog, runBuild, runCheck } from '.';
import { readSnapshot } from './snapshot';

const PARKS = `id,name_en,name_ja,reading,aliases,country,region,lat,lng,time_zone,tags,closed,closed_year,coord_basis,source
fuji-q,Fuji-Q Highland,富士急ハイランド,ふじきゅうはいらんど,富士急|FujiQ,JP,JP-19,35.487,138.78,Asia/Tokyo,amusement,false,,sourced,wikidata
toshimaen,Toshimaen,としまえん,としまえん,,JP,JP-13,35.745,139.645,Asia/Tokyo,amusement|water,true,2020,recalled,model
`;
const RIDES = `id,park_id,name_en,name_ja,reading,aliases,genre,speed_kmh,height_m,length_m,opened_year,closed,source
fuji-q.fujiyama,fuji-q,Fujiyama,FUJIYAMA,ふじやま,,coaster,130,79.5,2045,1996,false,wikipedia
fuji-q.takabisha,fuji-q,Takabisha,高飛車,,,coaster,,,,,false,model
`;

let dir;
let paths;

const file = name => path.join(dir, name);
const check = async () => (await runCheck(paths)).lines;
const version = async () => (await readSnapshot(paths.snapshot)).value.version;

async function edit(name, from, to) {
  const before = await readFile(file(name), 'utf8');
  expect(before).toMatch(from);
  await writeFile(file(name), before.replace(from, to));
}

beforeEach(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  paths = { dir, snapshot: file('catalog.json') };
  await writeFile(file('parks.csv'), PARKS);
  await writeFile(file('attractions.csv'), RIDES);
  await runBuild(paths);
});

afterEach(() => rm(dir, { recursive: true }));

describe('build', () => {
  it('writes what readCatalog reads, one entry a line', async () => {
    const { catalog, faults } = await readCatalog(dir);
    expect(faults).toEqual([]);
    expect(catalog.version).toBe(1);
    expect(catalog.parks[0]).toMatchObject({ aliases: ['富士急', 'FujiQ'], closedYear: null });
    expect(catalog.attractions[0]).toMatchObject({ heightM: 79.5, lengthM: 2045, closed: false });
    const json = await readFile(paths.snapshot, 'utf8');
    expect(JSON.parse(json)).toEqual(catalog);
    expect(json.match(/^{"id"/gm)).toHaveLength(4);
  });

  it('raises the version only when what a phone receives has changed', async () => {
    await edit('attractions.csv', 'false,model', 'false,example.com/rides');
    await runBuild(paths);
    expect(await version()).toBe(1);
    await edit('attractions.csv', '1996,false', '1996,true');
    await runBuild(paths);
    expect(await version()).toBe(2);
    await edit('attractions.csv', '1996,true', '1996,false');
    await runBuild(paths);
    expect(await version()).toBe(3);
  });

  it.each(['version.json', 'catalog.json'])('reuses no number when %s is lost', async name => {
    await rm(file(name));
    await edit('attractions.csv', '1996,false', '1996,true');
    await runBuild(paths);
    expect(await version()).toBe(2);
    expect((await runCheck(paths)).ok).toBe(true);
  });

  it('writes nothing when an id has gone', async () => {
    await edit('attractions.csv', /fuji-q.takabisha.*/, '');
    expect(await runBuild(paths)).toEqual({
      ok: false,
      lines: [expect.stringContaining('id "fuji-q.takabisha" was removed'), '1 fault.'],
    });
    expect((await readSnapshot(paths.snapshot)).value.attractions).toHaveLength(2);
  });

  it('takes a rename once the old name is an alias', async () => {
    await edit('attractions.csv', 'Takabisha,高飛車,,', 'Takabisha II,高飛車,,');
    expect((await runBuild(paths)).lines[0]).toBe(
      'attractions.csv, row 3: "fuji-q.takabisha" was renamed; add "Takabisha" to its aliases',
    );
    await edit('attractions.csv', '高飛車,,', '高飛車,,Takabisha');
    expect((await runBuild(paths)).ok).toBe(true);
  });
});

describe('check', () => {
  it('prints the coverage', async () => {
    expect(await check()).toContainEqual(
      expect.stringMatching(/speed, height or length +1 of 2 +50%/),
    );
  });

  it.each([
    ['parks.csv', 'toshimaen,T', 'fuji-q,T', 'row 3: id "fuji-q" is already used in row 2'],
    ['parks.csv', 'toshimaen,T', 'Toshima En,T', 'row 3: id "Toshima En" must be lower-case'],
    ['parks.csv', 'Fuji-Q Highland', '', 'row 2: name_en is empty'],
    ['parks.csv', 'Fuji-Q Highland', 'Fuji-Q, Highland', 'row 2: has more cells than the header'],
    ['parks.csv', 'Toshimaen', '"Toshimaen', 'row 3: a cell opens a quotation mark'],
    ['parks.csv', 'FujiQ', 'Gl?ck', 'row 2: aliases "富士急|Gl?ck" has lost characters'],
    [
      'parks.csv',
      'ふじきゅうは',
      'フジキュウは',
      'row 2: reading "フジキュウはいらんど" must be in',
    ],
    ['parks.csv', 'JP,JP-19', 'Japan,JP-19', 'row 2: country "Japan" must be a two-letter'],
    ['parks.csv', 'JP-19', 'JP-48', 'row 2: region "JP-48" must be a prefecture code'],
    ['parks.csv', '35.487,138.78', '138.78,35.487', 'row 2: lat "138.78" must be degrees'],
    ['parks.csv', '138.78', '13.878', 'row 2: lng "13.878" is outside Japan'],
    ['parks.csv', 'Asia/Tokyo', 'Asia/Seoul', 'row 2: time_zone "Asia/Seoul" must be an IANA zone'],
    ['parks.csv', '|water', '|pool', 'row 3: tags "amusement|pool" must be one of'],
    ['parks.csv', 'true,2020', 'false,2020', 'row 3: closed_year "2020" is set, but'],
    ['parks.csv', ',lng,', ',longitude,', 'row 1: the header lacks lng'],
    ['parks.csv', ',source', ',source,Source', 'row 1: the header repeats source'],
    [
      'attractions.csv',
      ',fuji-q,Taka',
      ',toshimaen,Taka',
      'row 3: id "fuji-q.takabisha" must start',
    ],
    ['attractions.csv', /$/, 'x.y,x,Y,,,,flat,,,,,false,model', 'row 4: park_id "x" is not in'],
    ['attractions.csv', 'coaster,130', 'thrill,130', 'row 2: genre "thrill" must be one of'],
    ['attractions.csv', '130', '130 km/h', 'row 2: speed_kmh "130 km/h" must be a number'],
    ['attractions.csv', '79.5', '795', 'row 2: height_m "795" must be above 0 and at most'],
    ['attractions.csv', '79.5', '0', 'row 2: height_m "0" must be above 0'],
    ['attractions.csv', '2045', '2.045', 'row 2: length_m "2.045" must be a number'],
    ['attractions.csv', '1996', '96', 'row 2: opened_year "96" must be a year'],
    ['attractions.csv', '1996,false', '1996,open', 'row 2: closed "open" must be true or false'],
    ['attractions.csv', 'wikipedia', 'model', 'row 2: source "model" backs no speed'],
    ['attractions.csv', 'wikipedia', 'RCDB', 'row 2: source "RCDB" names a database that'],
    ['attractions.csv', 'wikipedia', 'memory', 'row 2: source "memory" must hold only pages'],
  ])('names the row in %s when %s becomes %j', async (name, from, to, message) => {
    await edit(name, from, to);
    const { ok, lines } = await runCheck(paths);
    expect(ok).toBe(false);
    expect(lines[0]).toContain(`${name}, ${message}`);
  });

  it('reports every faulty row, counting title rows and empty ones', async () => {
    await writeFile(file('attractions.csv'), `Rides\n\n${RIDES.replaceAll('coaster', 'x')}`);
    expect((await check()).map(line => line.split(':')[0])).toEqual([
      'attractions.csv, row 4',
      'attractions.csv, row 5',
      '2 faults.',
    ]);
  });

  it('reports an unreadable file once', async () => {
    await rm(file('parks.csv'));
    expect(await check()).toEqual([`parks.csv: is missing from ${dir}`, '1 fault.']);
  });

  it('finds a stale version and snapshot', async () => {
    await edit('attractions.csv', '1996,false', '1996,true');
    expect(await check()).toEqual([
      expect.stringContaining('version.json: the content has changed since version 1'),
      expect.stringContaining('catalog.json: is out of date'),
      '2 faults.',
    ]);
    expect((await readCatalog(dir)).faults).toHaveLength(1);
  });

  it.each(['version.json', 'catalog.json'])('will not build over a damaged %s', async name => {
    await edit(name, '{', '<<<<<<< HEAD\n{');
    expect((await check())[0]).toContain(`${name}: is damaged`);
    expect((await runBuild(paths)).ok).toBe(false);
  });

  it('reads the same catalog after a spreadsheet has saved it its own way', async () => {
    const saved = [
      'Attractions;;',
      'Notes;ID;Park ID;Name EN;Name JA;Reading;Aliases;Genre;Speed (km/h);Height (m);Length (m);Opened year;Closed;Source',
      ';;;',
      `ask;fuji-q.fujiyama;fuji-q; Fujiyama ;FUJIYAMA;${'ふじやま'.normalize('NFD')};;Coaster;１３０;79,5;2,045;1996;FALSE;wikipedia`,
      ';fuji-q.takabisha;fuji-q;Takabisha;高飛車;;;coaster;;;;;FALSE;model;;',
    ].join('\r\n');
    await writeFile(file('attractions.csv'), `\ufeff${saved}`, 'utf16le');
    expect((await check())[0]).toContain('No faults in version 1');
  });
});
