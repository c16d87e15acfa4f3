import { range } from 'es-toolkit';
import { button, group, openTab, starting } from '../support/steps';
import { tour } from '../support/tour';

const now = '2026-05-02T12:00+09:00';
/** The last thing that Share draws. */
const miniature = page => page.getByRole('radio').getByText('Hanken').first();

tour('statistics with no visit', { now }, async ({ page, t, check, checkSheet }) => {
  await openTab(page, t('tabs.Stats'));
  await group(page, t('completion.prefectures')).waitFor();
  await check('stats, empty');
  await button(page, starting(t('completion.scope'))).click();
  await checkSheet('stats, area');
  await button(page, starting(t('completion.remaining'))).click();
  await check('stats, parks not visited');
});

tour('free statistics and cards', { now, log: 'newcomer' }, async ({ page, t, check }) => {
  await openTab(page, t('tabs.Stats'));
  await button(page, t('stats.unlock')).waitFor();
  await check('stats, free');
  await button(page, t('common.share')).click();
  await miniature(page).waitFor();
  await check('share, free');
  await page.getByRole('radio', { name: t('shareCard.formats.square') }).click();
  await page.getByRole('radio', { name: t('shareCard.templates.timeline') }).click();
  await check('share, timeline');
});

tour('Pro statistics', { now, log: 'fan', plan: 'pro' }, async ({ page, t, check, checkSheet }) => {
  const waits = group(page, t('statCards.waitsByAttraction.title'));
  await openTab(page, t('tabs.Stats'));
  await button(page, starting(t('stats.period'))).click();
  await checkSheet('stats, period');
  await waits.getByRole('button').first().click();
  await group(page, t('statCards.months.title')).evaluate(card => card.scrollIntoView());
  await check('stats, Pro');
  await button(waits, starting(t('stats.showAll'))).click();
  await check('stats, ranking');
});

tour('Wrapped', { now, log: 'fan' }, async ({ page, t, check }) => {
  await openTab(page, t('tabs.Stats'));
  await button(page, starting(t('wrapped.title'))).click();
  await page.getByRole('radio', { name: '2025' }).click();
  await check('wrapped, chooser');
  await button(page, new RegExp(t('wrapped.playHint'))).click();
  const pages = await page.getByRole('progressbar').getAttribute('aria-valuemax');
  for (const index of range(Number(pages))) {
    await check(`wrapped, page ${index + 1}`);
    await button(page, t('wrapped.next')).click();
  }
  await miniature(page).waitFor();
  await check('share, Wrapped page');
});
