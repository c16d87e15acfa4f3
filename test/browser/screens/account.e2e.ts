import { expect, photoFile } from '../support';
import { answer, button, field, openTab, shown, starting } from '../support/steps';
import { tour, type Tour } from '../support/tour';

const longAddress = () => `mikako.higashiyama.${crypto.randomUUID().slice(0, 8)}@example.ne.jp`;

async function enter({ page, t }: Tour, name: 'email' | 'code', text: string) {
  await field(page, t(`signIn.${name}`)).fill(text);
  await page.keyboard.press('Enter');
}

tour('signing in and the account', { welcome: true }, async guide => {
  const { app, page, t, check, checkSheet } = guide;
  const email = longAddress();
  await check('landing');

  await page.route('**/api/auth/register', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, t('signIn.register')).click();
  await check('sign-in address');
  await enter(guide, 'email', email);
  await expect(page.getByRole('alert')).toHaveText(t('backend.unreachable'));
  await check('sign-in with no answer');
  await button(page, t('signIn.haveCode')).click();

  const code = await app.codeFor(email);
  await enter(guide, 'code', code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText(t('backend.wrong_code'));
  await check('sign-in code');
  await enter(guide, 'code', code);

  await openTab(page, t('tabs.Profile'));
  await expect(page.getByRole('status').getByText(t('signIn.done'))).toBeHidden();
  await expect(shown(page, email)).toBeVisible();
  await check('account');
  await button(page, t('account.signOut')).click();
  await checkSheet('sign out');
  await button(page, t('account.delete')).click();
  await checkSheet('delete account');
  await button(page, t('sharing.mine')).click();
  await check('shared photos, empty');
});

tour('the daily photos', {}, async ({ app, page, t, check, checkSheet }) => {
  const tile = button(page, t('community.open', { number: 1 }));
  await tile.waitFor();
  await check('daily strip');
  await tile.click();
  await check('daily photo');

  await button(page, t('community.options')).click();
  await check('report or block');
  await button(page, starting(t('community.report'))).click();
  await button(page, t('community.reasons.spam')).waitFor();
  await checkSheet('report reasons');
  await button(page, t('community.options')).click();
  await button(page, starting(t('community.block'))).click();
  await shown(page, t('community.blocked')).waitFor();
  await shown(page, t('community.blocked')).waitFor({ state: 'hidden' });

  await app.setOffline(true);
  await check('daily photos, offline');
  await button(page, t('common.back')).click();
  await openTab(page, t('tabs.Profile'));
  await check('blocked people');
  await button(page, t('community.unblock')).click();
  await checkSheet('unblock');
});

tour('sharing a photo', {}, async guide => {
  const { app, page, t, check, checkSheet } = guide;
  const becomes = (state: string) => shown(page, t(`sharing.states.${state}`)).waitFor();
  const refusal = { status: 400, json: { code: 'impossible_date', message: '' } };
  const takeDown = route => {
    const [first, second] = route.request().postDataJSON().ids;
    return route.fulfill({ json: { [first]: 'removed', [second]: 'hidden' } });
  };

  await button(page, t('checkIn.action')).click();
  await page.getByRole('searchbox').fill('Hitachi Seaside');
  await button(page, /Pleasure Garden|プレジャーガーデン/).click();
  await answer(page, t('checkIn.action'));
  await button(page, t('common.back')).waitFor();
  await button(page, t('visit.photo')).click();
  const colours = ['#2563EB', '#F59E0B', '#FFFFFF', '#10B981'];
  const files = await Promise.all(
    colours.map(colour => photoFile({ colour, width: 1200, height: 900 })),
  );
  await app.chooseFiles(button(page, t('photos.library')), files);
  await button(page, t('photos.open', { number: 1 })).click();
  await shown(page, t('photos.added', { count: 4 })).waitFor({ state: 'hidden' });

  await page.route('**/api/photos', route => route.fulfill(refusal), { times: 1 });
  await button(page, t('sharing.share')).click();
  await checkSheet('terms');
  await button(page, t('sharing.share')).click();
  await button(page, t('sharing.agree')).click();
  await button(page, t('signIn.login')).click();
  const email = longAddress();
  await enter(guide, 'email', email);
  await enter(guide, 'code', await app.codeFor(email));
  await becomes('failed');
  await check('share failed');

  for (const isFirst of [true, false, false]) {
    await button(page, t('photos.next')).click();
    await button(page, t('sharing.share')).click();
    if (isFirst) {
      await check('share question');
    }
    await answer(page, t('sharing.confirm'));
    await becomes('shared');
  }
  await check('shared');

  await page.route('**/api/photos/takedowns', takeDown);
  await app.restart();
  await openTab(page, t('tabs.Profile'));
  await page.getByRole('switch', { name: t('sharing.optIn') }).click();
  await checkSheet('opt out');
  await button(page, starting(t('sharing.mine'))).click();
  await becomes('hidden');
  await check('shared photos', { mayShorten: /Pleasure Garden|プレジャーガーデン/ });
  await shown(page, t('sharing.states.removed')).click();
  await check('share removed');
  await button(page, t('sharing.dismiss')).click();
  await expect(button(page, t('sharing.share'))).toBeVisible();
});
