import { button, shown } from '../support/steps';
import { breakStorage } from '../support/storageFaults';
import { tour } from '../support/tour';

tour('a launch that fails', {}, async ({ app, page, t, check }) => {
  await page.addInitScript(breakStorage, ['get', 'disk I/O error']);
  await app.restart();
  await shown(page, t('failure.launchTitle')).waitFor();
  await check('launch failure');
  await page.evaluate('heal()');
  await button(page, t('common.retry')).click();
  await shown(page, t('home.noVisits')).waitFor();
});
