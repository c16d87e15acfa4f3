import { expect, photoFile } from '../support';
import { answer, button, chip, field, starting } from '../support/steps';
import { tour } from '../support/tour';

const NOON = '2027-01-07T12:00+09:00';
const MAIHAMA = { lat: 35.6329, lng: 139.8804 };

const LONG = {
  en: {
    park: 'The Little Rooftop Amusement Garden above the Old Department Store by the River',
    ride: 'Grand Panoramic Double-Decker Merry-go-round of the Enchanted Forest Kingdom',
    meal: 'Hamburger steak and fried shrimp plate with a souvenir flag',
    friend: 'Grandmother and the cousins from Sapporo',
  },
  ja: {
    park: '川沿いの老舗百貨店の屋上にある小さなちびっこ遊園地わくわくスカイガーデンプレイランド',
    ride: '魔法の森の王国をめぐる二階建てグランドパノラマ・メリーゴーラウンド・スペシャル',
    meal: 'ハンバーグとエビフライのお子さまプレート（スーベニアフラッグとドリンク付き）',
    friend: '札幌のおばあちゃんといとこたちとそのお友だちのみなさん',
  },
};

tour(
  'a first day, with long names',
  { now: '2027-01-07T00:30+09:00' },
  async ({ app, page, lang, t, check, checkSheet }) => {
    const { park, ride, meal, friend } = LONG[lang];
    const rules = { mayShorten: new RegExp(`${park}|${ride}`) };
    const press = (name: string | RegExp) => button(page, name).click();

    await check('empty home');
    await press(t('checkIn.action'));
    await check('park picker without location');
    await app.setClock(NOON);
    await press(starting(t('parkPicker.add')));
    await press(t('parkPicker.addAndCheckIn'));
    await checkSheet('add a park');
    await page.getByRole('searchbox').fill(park);
    await check('park picker without a match');
    await press(starting(t('parkPicker.addNamed', { name: park })));
    await press(t('parkPicker.addAndCheckIn'));
    await check('empty visit', rules);

    await press(t('visit.ride'));
    await check('empty ride form');
    await press(starting(t('rideForm.add')));
    await checkSheet('add an attraction');
    await page.getByRole('searchbox').fill(ride);
    await press(starting(t('parkPicker.addNamed', { name: ride })));
    await press(t('common.add'));
    await field(page, t('rideForm.count')).fill('51');
    await field(page, t('rideForm.wait')).fill('700');
    await press(t('common.save'));
    await check('ride form with errors');
    await field(page, t('rideForm.count')).fill('50');
    await field(page, t('rideForm.wait')).fill('600');
    await field(page, t('rideForm.seat')).fill(friend);
    await press(t('common.save'));

    await press(t('visit.meal'));
    await check('empty meal form');
    await field(page, t('mealForm.item')).fill(meal);
    await field(page, t('mealForm.price')).fill('9999999');
    await press(t('photos.add'));
    await app.chooseFiles(button(page, t('photos.camera')), await photoFile({ colour: '#F59E0B' }));
    await button(page, t('mealForm.removePhoto')).waitFor();
    await check('meal form');
    await press(t('common.save'));

    await press(t('visit.note'));
    await field(page, t('visit.note')).fill(`${ride}\n${meal}`);
    await check('note form');
    await press(t('common.close'));
    await checkSheet('discard');
    await press(t('common.save'));

    await press(t('visit.companions'));
    await field(page, t('visit.companionName')).fill(friend);
    await press(t('common.save'));
    for (const key of ['times', 'weather', 'companions', 'dayNote', 'delete'] as const) {
      await press(starting(t(`visit.${key}`)));
      await checkSheet(`visit ${key}`);
    }
    await press(t('visit.photo'));
    await checkSheet('photo source');
    await press(t('visit.photo'));
    await app.chooseFiles(button(page, t('photos.library')), [
      await photoFile(),
      await photoFile({ orientation: 6 }),
      await photoFile({ colour: '#16A34A' }),
    ]);
    await press(t('photos.open', { number: 2 }));
    await check('photo viewer');
    await press(t('photos.delete'));
    await checkSheet('delete a photo');
    await press(t('common.back'));

    await press(t('visit.ride'));
    await press(t('queue.startFor', { name: ride }));
    await check('visit in a queue', rules);
    await press(t('common.back'));
    await check('home in a queue', rules);
    await press(t('visit.checkOut'));
    await press(t('common.back'));
    await check('home after check-out');

    await app.setClock('2027-01-07T22:00+09:00');
    await press(new RegExp(` 7 ${park}`));
    await press(starting(t('visit.times')));
    for (const [key, time] of [
      ['entryTime', '09:00'],
      ['exitTime', '11:00'],
    ] as const) {
      await press(starting(`${t(`visit.${key}`)}:`));
      await app.pickDateTime(time);
    }
    await press(t('common.save'));
    await button(page, t('visit.spread')).waitFor();
    await checkSheet('move the records');
  },
);

tour(
  'a regular’s day',
  { log: 'fan', now: NOON, position: MAIHAMA },
  async ({ page, lang, t, check, checkSheet }) => {
    const [land, sea] =
      lang === 'en'
        ? ['Tokyo Disneyland', 'Tokyo DisneySea']
        : ['東京ディズニーランド', '東京ディズニーシー'];
    const press = (name: string | RegExp) => button(page, name).click();

    await check('home');
    await press(t('checkIn.action'));
    await check('park picker');
    await press(starting(land));
    await checkSheet('check in');
    await press(starting(land));
    await answer(page, t('checkIn.action'));
    await press(t('visit.ride'));
    await check('ride picker');
    await button(page, new RegExp(` ${t('genres.coaster')}`))
      .first()
      .click();
    await chip(page, '45').click();
    await check('ride form');
    await press(t('common.save'));
    await press(t('visit.meal'));
    await check('earlier meals');
    await press(t('common.close'));
    await press(t('common.back'));
    await check('home in the park');
    await press(t('checkIn.at', { park: sea }));
    await checkSheet('park hop');

    await press(starting(t('home.allVisits')));
    await check('history');
    await press(t('history.jump'));
    await checkSheet('years');
    await press(t('history.jump'));
    await button(page.getByRole('dialog'), /^2025/).click();
    await expect(page.getByRole('heading', { name: /2025/ }).first()).toBeInViewport();
    await button(page, /\d rides|ライド\d/)
      .first()
      .dispatchEvent('click');
    await button(page, t('visit.delete')).waitFor();
    await check('locked visit');
  },
);

tour('a past visit', { plan: 'pro', log: 'newcomer', now: NOON }, async ({ page, t, check }) => {
  await button(page, starting(t('home.allVisits'))).click();
  await button(page, t('pastVisit.title')).click();
  await check('past visit park');
  await page.getByRole('searchbox').fill('Tokyo DisneySea');
  await button(page, /^(Tokyo DisneySea|東京ディズニーシー)/).click();
  await check('past visit');
  await button(page, t('common.save')).click();
  await check('empty past visit');
  await button(page, t('visit.ride')).click();
  await button(page, new RegExp(` ${t('genres.coaster')}`))
    .first()
    .click();
  await check('ride form afterwards');
});
