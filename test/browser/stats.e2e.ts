import { expect, test } from './support';
import { button, checkIn, group, logADay, openTab } from './support/steps';

const now = '2026-05-02T09:00+09:00';

/** Brings the chart out from under the floating tab bar first. */
async function tap(chart, position) {
  await chart.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await chart.click({ position });
}

test('an empty log shows zeros and a prompt to check in', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Stats');
  await expect(group(page, 'Days visited 0')).toBeVisible();
  await expect(group(page, 'Rides 0')).toBeVisible();
  await expect(page.getByText('Check in to start')).toBeVisible();
});

test('a past visit takes its park off the list of those not visited yet', async ({ app, page }) => {
  await app.open({ now, plan: 'pro' });
  await openTab(page, 'Stats');
  await button(page, /^Area/).click();
  await button(page, /^Yamanashi/).click();
  await button(page, /^Not visited yet/).click();
  await button(page, /^Fuji-Q Highland/).click();
  await button(page, 'Add past visit').click();
  await button(page, /^Entry date/).click();
  await app.pickDateTime('2019-08-15');
  await button(page, 'Save').click();
  await expect(page.getByText('Added later').last()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Not visited yet' })).toBeVisible();
  await expect(button(page, /^Fuji-Q Highland/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(group(page, 'Days visited 1')).toBeVisible();
  await expect(group(page, 'Parks in Yamanashi')).toContainText(/1 \/ \d+/);
  await expect(group(page, 'Days by month').getByRole('status')).toHaveText('August 20191 day');
});

test('each chart answers a tap with its value', async ({ app, page }) => {
  await app.open({ now, log: 'fan', plan: 'pro' });
  await openTab(page, 'Stats');
  for (const [name, position, value] of [
    ['Rides by genre', { x: 40, y: 30 }, /\d+ rides$/],
    ['Days by month', { x: 306, y: 30 }, /^December 20260 days$/],
    ['Average wait', { x: 4, y: 100 }, /^\d:00–\d:59/],
  ] as const) {
    const readout = group(page, name).getByRole('status');
    const before = await readout.textContent();
    await tap(group(page, name).getByRole('slider'), position);
    await expect(readout).not.toHaveText(before);
    await expect(readout).toHaveText(value);
  }
  await tap(page.getByRole('slider', { name: /^Map of Japan/ }), { x: 250, y: 45 });
  await expect(button(page, /^Hokkaido \d+ \/ \d+/)).toBeVisible();
  await group(page, 'Visits by park').getByRole('button').first().click();
  await expect(page.getByRole('link', { name: /\d+ visits · \d+ rides/ })).toBeVisible();

  await button(page, /^Show all/)
    .first()
    .click();
  await expect(page.getByRole('listitem').nth(8)).toBeVisible();
});

test('a new ride shows in the Pro statistics on coming back', async ({ app, page }) => {
  const top = group(page, 'Top attractions').getByRole('listitem');
  await logADay(app, page, { plan: 'pro' });
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(top).toHaveText(['Fujiyama3']);
  await openTab(page, 'Home');
  await button(page, /^Ride again/).click();
  await openTab(page, 'Stats');
  await expect(group(page, 'Rides 4')).toBeVisible();
  await expect(top).toHaveText(['Fujiyama4']);
});

test('the period sheet opens with the chosen year in sight', async ({ app, page }) => {
  const year = page.getByRole('radio', { name: '2023' });
  await app.open({ now, log: 'fan', text: '2' });
  await page.setViewportSize({ width: 320, height: 700 });
  await openTab(page, 'Stats');
  await button(page, /^Period/).click();
  await year.click();
  await button(page, 'All of 2023').click();
  await button(page, 'Period: 2023').click();
  await expect(year).toBeInViewport({ ratio: 0.9 });
});

test('Home, Stats and Wrapped still say 1 January in Los Angeles', async ({ app, page }) => {
  await app.open({ now: '2026-01-01T08:30+09:00' });
  await checkIn(page);
  await button(page, 'Check out').click();
  await expect(button(page, 'Check out')).toBeHidden();
  await app.setZone('America/Los_Angeles');
  await app.restart();
  await expect(button(page, /^Jan 1 2026 Fuji-Q Highland/)).toBeVisible();

  await openTab(page, 'Stats');
  await button(page, 'Period: All time').click();
  await button(page, 'Jan').click();
  await expect(group(page, 'Days visited 1')).toBeVisible();
  await button(page, /^Your January 2026, wrapped/).click();
  await expect(page.getByText('January 2026 Wrapped').first()).toBeVisible();
});
