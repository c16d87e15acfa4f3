import { changeShop } from '../support/shop';
import { button, openTab, starting } from '../support/steps';
import { tour } from '../support/tour';

tour('Profile and the badges of a fresh install', {}, async ({ page, t, check, checkSheet }) => {
  await openTab(page, t('tabs.Profile'));
  await check('Profile, empty');
  await button(page, starting(t('profile.language'))).click();
  await checkSheet('Language');
  await button(page, starting(t('themes.title'))).click();
  await page.getByRole('radio', { name: t('themes.names.melonSoda') }).click();
  await check('Theme colour');
  await page.keyboard.press('Escape');

  await button(page, starting(t('badges.all'))).click();
  await check('Badges, none earned');
  await button(page, starting(t('badges.titles.topOfJapan'))).click();
  await checkSheet('Badge, locked');
});

tour(
  'Profile and the badges of a subscriber’s lifetime',
  { log: 'lifetime', plan: 'pro' },
  async ({ page, t, check, checkSheet }) => {
    await openTab(page, t('tabs.Profile'));
    await check('Profile, full');
    await button(page, starting(t('pro.name'))).click();
    await checkSheet('Subscription');
    await button(page, starting(t('badges.all'))).click();
    await check('Badges, most earned');
    await button(page, starting(t('badges.titles.merryGoRound'))).click();
    await checkSheet('Badge, earned');
  },
);

tour('The Paywall', {}, async ({ page, t, check, checkSheet }) => {
  await openTab(page, t('tabs.Profile'));
  await button(page, starting(t('pro.upgrade'))).click();
  await button(page, t('pro.subscribe')).waitFor();
  await check('Paywall');
  await button(page, t('notices.terms.title')).click();
  await checkSheet('Terms');
  await page.keyboard.press('Escape');

  await changeShop(page, { mode: 'unreachable' });
  await button(page, starting(t('pastVisit.title'))).click();
  await button(page, t('common.retry')).waitFor();
  await checkSheet('Paywall, unreachable');
});

tour('About', {}, async ({ page, t, check, checkSheet }) => {
  await openTab(page, t('tabs.Profile'));
  await button(page, starting(t('about.title'))).click();
  await check('About');
  for (const notice of ['privacy', 'credits'] as const) {
    await button(page, t(`notices.${notice}.title`)).click();
    await checkSheet(notice);
  }
  await button(page, t('about.licences')).click();
  await check('Licences');
  await button(page, /^Geist/).click();
  await checkSheet('Licence');
});
