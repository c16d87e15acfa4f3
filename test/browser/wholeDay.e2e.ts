import { en } from '../../mobile/src/locales/en';
import { ja } from '../../mobile/src/locales/ja';
import { expect, photoFile, test } from './support';
import { button, chip, field, shown } from './support/steps';

const USERS = [
  {
    lang: 'en',
    t: en,
    query: 'fujikyu',
    park: 'Fuji-Q Highland',
    rides: ['Fujiyama', 'Takabisha', 'Eejanaika'],
    typed: {
      meal: 'Yoshida udon',
      price: '¥1,200',
      note: 'Clear view from the lift hill',
      friend: 'Sister',
      day: 'Cold and perfect',
    },
    details: ['45 min wait · Front', '70 min wait', '9:02 – 17:40'],
  },
  {
    lang: 'ja',
    t: ja,
    query: 'ふじきゅう',
    park: '富士急ハイランド',
    rides: ['FUJIYAMA', '高飛車', 'ええじゃないか'],
    typed: {
      meal: '吉田のうどん',
      price: '１２００',
      note: '頂上から富士山がくっきり',
      friend: '妹',
      day: '寒かったけど最高',
    },
    details: ['45分待ち・前方', '70分待ち', '9:02 – 17:40'],
  },
] as const;

for (const { lang, t, query, park, rides, typed, details } of USERS) {
  test(`a whole day at Fuji-Q, logged offline in ${lang}, is all there after a restart`, async ({
    app,
    page,
  }) => {
    const press = (name: string | RegExp) => button(page, name).click();
    const at = (time: string) => app.setClock(`2027-01-07T${time}+09:00`);
    const named = (text: string, name: string) => text.replace('{{name}}', name);

    await app.open({ lang, now: '2027-01-07T08:50+09:00' });
    await app.setOffline(true);
    await expect(shown(page, t.home.noVisits)).toBeVisible();
    await press(t.checkIn.action);
    await page.getByRole('searchbox').fill(query);
    await press(new RegExp(`^${park}`));
    await at('09:02');
    await press(t.checkIn.action);

    await press(t.visit.weather);
    await press(t.weather.sunny);
    await press(t.visit.companions);
    await field(page, t.visit.companionName).fill(typed.friend);
    await press(t.common.save);
    await press(t.visit.dayNote);
    await field(page, t.visit.note).fill(typed.day);
    await press(t.common.save);
    await press(t.common.back);

    await at('09:50');
    await press(t.visit.ride);
    await press(new RegExp(`^${rides[0]} ${t.genres.coaster}`));
    await press(t.rideForm.more);
    await press(t.rideForm.more);
    await chip(page, '45').click();
    await chip(page, t.seats.front).click();
    await press(t.common.save);

    await press(t.visit.ride);
    await at('10:10');
    await press(named(t.queue.startFor, rides[1]));
    await expect(button(page, t.queue.boarded)).toBeVisible();
    await app.restart();
    await at('11:20:30');
    await app.setForeground(true);
    await at('11:20:30');
    await press(t.queue.boarded);
    await expect(button(page, t.queue.boarded)).toBeHidden();

    await at('12:30');
    await press(t.visit.meal);
    await field(page, t.mealForm.item).fill(typed.meal);
    await field(page, t.mealForm.price).fill(typed.price);
    await press(t.photos.add);
    await app.chooseFiles(button(page, t.photos.camera), await photoFile({ colour: '#F59E0B' }));
    await expect(button(page, t.mealForm.removePhoto)).toBeVisible();
    await press(t.common.save);

    await press(t.visit.photo);
    await at('13:05');
    await app.chooseFiles(button(page, t.photos.library), [
      await photoFile(),
      await photoFile({ orientation: 6 }),
    ]);
    await expect(shown(page, t.photos.added_other.replace('{{count}}', '2'))).toBeVisible();

    await at('14:10');
    await press(t.visit.note);
    await field(page, t.visit.note).fill(typed.note);
    await press(t.common.save);
    await press(t.visit.ride);
    await at('15:00');
    await press(named(t.rideForm.quickSave, rides[2]));
    await press(named(t.home.rideAgainLabel, rides[2]));
    await expect(shown(page, t.home.todayAndInAll.replace(/{{.*?}}/g, '2'))).toBeVisible();
    await at('17:40');
    await press(t.visit.checkOut);
    await expect(shown(page, t.visit.checkedOut)).toBeVisible();

    await app.restart();
    await press(new RegExp(` 7 ${park} `));
    const { meal, note, friend, day } = typed;
    for (const text of [
      ...details,
      `${rides[0]} × 3`,
      rides[1],
      '¥1,200',
      t.weather.sunny,
      meal,
      note,
      friend,
      day,
    ]) {
      await expect(shown(page, text)).toBeVisible();
    }
    await expect(shown(page, rides[2])).toHaveCount(2);
    await expect(page.getByRole('group', { name: 'XP +215' })).toBeVisible();

    await press(t.photos.open.replace('{{number}}', '2'));
    const position = t.photos.position.replace(/{{\w+}}/g, '3');
    const upright = page.locator(`img[alt="${position}"]`);
    await expect(upright).toHaveJSProperty('naturalWidth', 1800);
    await expect(upright).toHaveJSProperty('naturalHeight', 2400);
  });
}
