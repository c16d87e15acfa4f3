import { expect } from '../support';
import { button, chip, field, openTab, starting } from '../support/steps';
import { tour, type Tour } from '../support/tour';

const FAN = { log: 'fan', now: '2026-05-02T12:00+09:00' } as const;
const HANAYASHIKI = /^(Asakusa Hanayashiki|浅草花やしき)/;
const LONG = {
  en: 'The Prefectural Lakeside Memorial Playground and Botanical Adventure Gardens',
  ja: '県立湖畔記念ふれあい自然公園わくわく冒険こどもの森ゆうえんち（旧みどりの丘交通公園）北エリア',
};

/** From a tab, through Search, to the page of a park or an attraction. */
async function open({ page, t }: Tour, query: string, name: RegExp) {
  await openTab(page, t('tabs.Search'));
  await page.getByRole('searchbox').fill(query);
  await button(page, name).first().click();
}

const back = ({ page, t }: Tour) => button(page, t('common.back')).click();

tour('Search', FAN, async ({ page, t, check, checkSheet }) => {
  await openTab(page, t('tabs.Search'));
  await check('search suggestions');
  await button(page, t('search.area')).click();
  await checkSheet('search areas');
  await button(page, t('search.genre')).click();
  await checkSheet('search genres');
  await page.getByRole('searchbox').fill('tokyo');
  await check('search results');
  await page.getByRole('searchbox').fill('');
  await chip(page, t('parkStatus.unvisited')).click();
  await check('search filtered');
  await page.getByRole('searchbox').fill('qqqq');
  await check('search with no match');
});

tour('Map', FAN, async walk => {
  const { page, t, check, checkSheet } = walk;
  await openTab(page, t('tabs.Map'));
  await check('map');
  await page.getByRole('switch').click();
  await check('map with closed parks');
  await button(page, t('map.raise')).click();
  await check('map half raised');
  await page.getByRole('searchbox').fill('Studio');
  await check('map search');
  await page.getByRole('searchbox').fill('qqqq');
  await check('map with no match');
  await page.getByRole('searchbox').fill('Harmonyland');
  await button(page, new RegExp(t('map.locate', { name: '.+' }))).click();
  await check('map on one park');

  await open(walk, 'namco wonder eggs', /^(Namco Wonder|ナムコ)/);
  await button(page, t('park.showOnMap')).click();
  await page.getByText(t('map.inView', { count: 2 }), { exact: true }).waitFor();
  await button(page, t('search.parkCount', { count: 2 })).click();
  await checkSheet('map parks at one point');
});

tour('Map on a phone that has none', {}, async ({ page, t, check }) => {
  await page.evaluate('device.MapCanvas = null');
  await openTab(page, t('tabs.Map'));
  await expect(button(page, t('map.raise'))).toBeHidden();
  await check('map as a list');
});

tour('Park and Attraction Detail with a log', { ...FAN, plan: 'pro' }, async walk => {
  const { page, t, check } = walk;
  await open(walk, 'tokyo disneyland', /^(Tokyo Disneyland|東京ディズニーランド)/);
  await check('park');
  await openTab(page, t('park.pages.visits'));
  await check('park visits');
  await openTab(page, t('park.pages.photos'));
  await button(page, t('photos.open', { number: 1 }))
    .first()
    .waitFor();
  await check('park photos');
  await back(walk);
  await open(walk, 'fujiyama', /^fujiyama/i);
  await check('attraction');
  await back(walk);
  await open(walk, 'indiana jones crystal', /^(Indiana|インディ)/);
  await check('attraction with a long name');
});

tour('Search, Park and Attraction Detail with no log', {}, async walk => {
  const { page, t, check } = walk;
  await openTab(page, t('tabs.Search'));
  await check('search with no log');
  await open(walk, 'studio tour tokyo', /^(Warner|ワーナー)/);
  await check('park unvisited');
  await openTab(page, t('park.pages.photos'));
  await check('park with no photos');
  await back(walk);
  await open(walk, 'toshimaen', /^(Toshimaen|としまえん)/);
  await openTab(page, t('park.pages.visits'));
  await check('park closed');
  await back(walk);
  await open(walk, 'toshimaen cyclone', /^(Cyclone|サイクロン)/);
  await check('attraction closed');
});

tour('The user’s own entries', {}, async walk => {
  const { page, lang, t, check, checkSheet } = walk;
  const name = LONG[lang];
  const entries = button(page, starting(name));
  const openList = async () => {
    await openTab(page, t('tabs.Profile'));
    await button(page, starting(t('ownEntries.title'))).click();
  };
  await openList();
  await check('own entries empty');
  await back(walk);

  await openTab(page, t('tabs.Home'));
  await button(page, t('checkIn.action')).click();
  await page.getByRole('searchbox').fill(name);
  await button(page, starting(t('parkPicker.addNamed', { name }))).click();
  await button(page, t('parkPicker.addAndCheckIn')).click();
  await page.getByRole('link', { name }).click();
  await check('own park');
  await back(walk);
  await back(walk);
  await open(walk, 'hanayashiki', HANAYASHIKI);
  await button(page, starting(t('rideForm.add'))).click();
  await field(page, t('rideForm.name')).fill(name);
  await button(page, t('common.add')).click();
  await back(walk);

  await openList();
  await expect(entries).toHaveCount(2);
  await check('own entries');
  await entries.last().click();
  await checkSheet('own entry menu');
  await entries.last().click();
  await button(page, t('ownEntries.rename')).click();
  await checkSheet('own entry rename');
  await entries.last().click();
  await button(page, starting(t('common.delete'))).click();
  await checkSheet('own entry delete');
  await entries.last().click();
  await button(page, starting(t('ownEntries.merge'))).click();
  await check('merge an attraction');
  await button(page, t('common.close')).click();

  await entries.first().click();
  await button(page, starting(t('ownEntries.merge'))).click();
  await check('merge a park');
  await page.getByRole('searchbox').fill('hanayashiki');
  await button(page, HANAYASHIKI).click();
  await checkSheet('merge question');
  await button(page, t('common.close')).click();

  await entries.first().click();
  await button(page, t('ownEntries.rename')).click();
  await field(page, t('parkPicker.name')).fill('Studio Tour Tokyo');
  await button(page, t('common.save')).click();
  await back(walk);
  await openTab(page, t('tabs.Home'));
  await button(page, t('visit.checkOut')).click();
  await back(walk);
  await button(page, t('ownEntries.decline')).waitFor();
  await check('merge offer');
});
