import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { expect, photoFile, test } from './support';
import type { AppDriver } from './support/appDriver';
import { saveContactSheet } from './support/contactSheet';
import { button, chip, field, group, paywallOf, shown, starting } from './support/steps';

/** A user whose taps are counted. With `SCREENS_DIR` set, what each tap led to is saved there. */
function thumbOn(app: AppDriver, page: Page) {
  const folder = process.env.SCREENS_DIR;
  const pictures: Buffer[] = [];
  let taps = 0;

  async function counted(action: Promise<void>) {
    await action;
    taps += 1;
    await look();
  }
  async function look() {
    if (folder) {
      await page.waitForTimeout(500);
      pictures.push(await page.screenshot());
    }
  }
  const tap = (target: string | RegExp | Locator) =>
    counted(
      (typeof target === 'string' || target instanceof RegExp
        ? button(page, target)
        : target
      ).tap(),
    );

  return {
    tap,
    async setTime(control: string | RegExp, time: string) {
      await tap(control);
      await counted(app.pickDateTime(time));
    },
    async addPhotos(source: string, colours: string[]) {
      const files = await Promise.all(colours.map(colour => photoFile({ colour })));
      await counted(app.chooseFiles(button(page, source), files));
    },
    async takes(count: number, task: string, steps: () => Promise<unknown>) {
      taps = 0;
      await look();
      await test.step(task, steps);
      expect(taps, task).toBe(count);
      if (folder) {
        await saveContactSheet(
          pictures.splice(0).slice(-6),
          path.join(folder, `${kebabCase(task)}.png`),
        );
      }
    },
  };
}

test('a Disney regular hops from Land to Sea, typing Japanese, on a signal that hangs', async ({
  app,
  page,
}) => {
  const { tap, takes, addPhotos } = thumbOn(app, page);
  const at = (time: string) => app.setClock(`2027-01-07T${time}+09:00`);
  const keyboard = await page.context().newCDPSession(page);
  /** Each stage is what the input method shows, still underlined, after one more key. */
  async function compose(...stages: string[]) {
    for (const text of stages) {
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      await expect(page.locator(':focus')).toHaveValue(text);
    }
  }
  const convert = (text: string) => keyboard.send('Input.insertText', { text });
  const unanswered = [];
  await page.route('**/api/**', route => void unanswered.push(route));
  await app.open({ log: 'fan', lang: 'ja', now: '2027-01-03T09:00+09:00' });
  await tap('チェックイン');
  await tap(page.getByRole('searchbox'));
  await compose('で', 'でぃ', 'でぃず', 'でぃずにー');
  await tap(/^東京ディズニーランド/);
  await tap('チェックイン');
  await button(page, '退園').waitFor();
  await at('08:40');
  await app.restart();

  await takes(1, 'checking in', () => tap('東京ディズニーランドにチェックイン'));
  await takes(5, 'naming a new companion', async () => {
    await tap(/^入園中/);
    await tap('同行者');
    await tap(field(page, '同行者の名前'));
    await compose('め', 'めい', '姪');
    await tap('保存');
    await tap('戻る');
  });

  await takes(4, 'searching for a ride and timing its queue', async () => {
    await tap('ライド');
    await tap(page.getByRole('searchbox'));
    await compose('ひ', 'び', 'びし', 'びじ', 'びじよ', 'びじょ');
    await at('09:00');
    await tap(/^美女と野獣.*に並び始める/);
    await expect(button(page, '乗車')).toBeInViewport();
    await at('10:35:30');
    await app.setForeground(true);
    await tap('乗車');
  });
  await takes(1, 'a usual ride', () => tap(button(page, /にもう一度乗る/).last()));

  await at('12:10');
  await takes(4, 'a new meal with its photo', async () => {
    await tap('食事');
    await compose('か', 'かれ', 'かれー', 'かれーぱん');
    await convert('カレーパン');
    await page.keyboard.press('Enter');
    await expect(field(page, '金額（円）')).toBeFocused();
    await compose('６', '６５', '６５０');
    await tap('写真を追加');
    await addPhotos('写真を撮る', ['#F59E0B']);
    await tap('保存');
  });

  await takes(4, 'waiting for a parade', async () => {
    await tap('ライド');
    await tap(page.getByRole('searchbox'));
    await compose('は', 'はー', 'はーも');
    await at('12:30');
    await tap(/ハーモニー・イン・カラーに並び始める/);
    await expect(button(page, '鑑賞')).toBeVisible();
    await at('13:00:30');
    await tap('鑑賞');
  });

  await at('15:00');
  await takes(2, 'hopping to Sea', async () => {
    await tap('東京ディズニーシーにチェックイン');
    await tap('退園してチェックイン');
  });
  await expect(button(page, /^入園中.*東京ディズニーシー/)).toBeInViewport();

  await takes(3, 'a meal that was had before', async () => {
    await tap('食事');
    await compose('か', 'かｒ', 'かれ', 'かれー', 'かれーｐ', 'かれーぱ');
    await tap('カレーパン');
    await tap('保存');
  });
  await at('19:50');
  await takes(2, 'a photo', async () => {
    await tap('写真');
    await addPhotos('写真を撮る', ['#1E3A8A']);
    await expect(shown(page, '写真を1枚追加しました')).toBeVisible();
  });
  await takes(2, 'a note saved in mid-word', async () => {
    await tap('メモ');
    await compose('さ', 'さい', 'さいこう');
    await tap('保存');
  });
  await takes(1, 'checking out', () => tap('退園'));
  for (const text of ['姪', 'カレーパン', '¥650', '写真1枚', 'さいこう']) {
    await expect(shown(page, text)).toBeVisible();
  }

  await app.restart();
  await button(page, /^1月 7 東京ディズニーランド/).click();
  await expect(button(page, /^入園・退園時刻: 8:4\d – 15:0\d/)).toBeVisible();
  for (const text of ['姪', '95分待ち', '30分待ち', '¥650']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(button(page, '1枚目の写真を開く')).toBeVisible();
  await expect(group(page, 'ライド 3')).toBeVisible();
  expect(unanswered).not.toEqual([]);
});

for (const [when, clock] of [
  ['at bedtime', '2027-01-07T23:55+09:00'],
  ['as midnight passes', '2027-01-08T00:05+09:00'],
]) {
  test(`a parent logs a whole day at an unlisted park ${when}, for free`, async ({ app, page }) => {
    const { tap, takes, setTime, addPhotos } = thumbOn(app, page);
    await app.open({ now: '2027-01-07T23:50+09:00' });

    await takes(4, 'adding the park and checking in', async () => {
      await tap('Check in');
      await tap(page.getByRole('searchbox'));
      await page.keyboard.insertText('Donguri Kids Land');
      await tap(/^Add “Donguri/);
      await tap('Add and check in');
    });
    await takes(6, 'setting entry and exit', async () => {
      await tap(/^Already home/);
      await app.setClock(clock);
      await setTime(/^Entry time/, '10:00');
      await setTime(/^Exit time/, '15:30');
      await tap('Save');
    });

    const rides = ['Ferris wheel', 'Go-karts', 'Teacups', 'Mini train'];
    await takes(
      1 + 3 * rides.length,
      'four rides that are not listed, each at its time',
      async () => {
        await tap('Ride');
        for (const ride of rides) {
          await tap(ride);
          await tap('+15 min');
          await tap(ride === rides.at(-1) ? 'Save' : 'Save and add another');
        }
      },
    );
    await takes(3, 'lunch an hour later', async () => {
      await tap('Meal');
      await field(page, 'Item name').fill('Kids’ curry');
      await tap('+1 h');
      await tap('Save');
    });
    await takes(4, 'two of the rides again', async () => {
      for (const name of ['Ride', 'Log Go-karts', 'Log Teacups', 'Done']) {
        await tap(name);
      }
    });
    await takes(4, 'photos from the afternoon', async () => {
      await tap('Photo');
      await addPhotos('Choose from library', ['#16A34A', '#F59E0B']);
      await setTime('2 photos', '14:00');
    });

    const times = ['10:15', '10:30', '10:45', '11:00', '12:00', '12:00', '12:00', '14:00'];
    await expect(shown(page, /^\d\d:\d\d$/)).toHaveText(times);
    await expect(shown(page, /^(Kids’ curry|Go-karts)$/)).toHaveText([
      'Go-karts',
      'Kids’ curry',
      'Go-karts',
    ]);
    await app.restart();
    await expect(
      button(page, 'Jan 7 Donguri Kids Land 6 rides · 1 meal · 5 h 30 min'),
    ).toBeVisible();
  });
}

test('after midnight a parent learns, before typing, that yesterday is a past visit', async ({
  app,
  page,
}) => {
  await app.open({ now: '2027-01-08T00:20+09:00' });
  await button(page, 'Check in').click();
  await button(page, /^Logging yesterday\?.*8 Jan 2027/).click();
  await button(paywallOf(page), /^Subscribe/).click();
  await page.getByRole('heading', { name: 'Add past visit' }).waitFor();
  await page.getByRole('searchbox').fill('Donguri Kids Land');
  await button(page, starting('Add “Donguri')).click();
  await button(page, 'Add').click();
  await button(page, 'Ferris wheel').click();
  await expect(chip(page, 'Ferris wheel')).toBeChecked();
  await button(page, 'Save').click();
  await expect(shown(page, 'Thu 7 Jan 2027 · Visit 1')).toBeVisible();
  await expect(group(page, 'Rides 1')).toBeVisible();
});
