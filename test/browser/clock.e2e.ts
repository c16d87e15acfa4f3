import { expect, test } from './support';
import { button, checkIn, field, shown, ticket } from './support/steps';

test('1 January in Japan is still 1 January in Los Angeles', async ({ app, page }) => {
  await app.open({ now: '2027-01-01T08:30+09:00' });
  await checkIn(page);
  await app.setZone('America/Los_Angeles');
  await app.setClock('2027-01-03T12:00-08:00');
  await app.restart();
  const stub = /^Jan 1 Fuji-Q Highland 0 rides · exit not recorded/;
  await expect(button(page, stub)).toBeVisible();
  await button(page, /^All visits/).click();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('an Anaheim exit set from Tokyo stays at 21:00', async ({ app, page }) => {
  await app.open({ now: '2027-01-04T09:00-08:00' });
  await checkIn(page, 'Disneyland Park (California)');
  await app.setClock('2027-01-06T12:00+09:00');
  await button(page, /^Entry and exit times/).click();
  await button(page, /^Exit time/).click();
  await app.pickDateTime('21:00');
  for (let round = 0; round < 2; round++) {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.restart();
    await button(page, /^Jan 4 Disneyland Park/).click();
    await button(page, /^Entry and exit times: 9:0\d – 21:00/).click();
  }
  await expect(button(page, 'Exit date: Mon 4 Jan 2027')).toBeVisible();
});

test('at 04:00 the visit closes, and "Still here?" carries on with its companions', async ({
  app,
  page,
}) => {
  await app.open({ now: '2026-12-31T20:00+09:00' });
  await checkIn(page, 'Tokyo Disneyland');
  await button(page, 'Companions').click();
  await field(page, 'Companion’s name').fill('Cousins');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await app.setClock('2027-01-01T04:05+09:00');
  await app.setForeground(true);
  await button(page, /^Still here\?/).click();
  await ticket(page).click();
  await expect(shown(page, 'Fri 1 Jan 2027 · Visit 2')).toBeVisible();
  await expect(button(page, 'Companions: Cousins')).toBeVisible();
});

test('a mistaken check-out is undone from Home', async ({ app, page }) => {
  await app.open({ now: '2027-01-07T09:00+09:00' });
  await checkIn(page);
  await button(page, 'Check out').click();
  await expect(shown(page, 'Checked out')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Undo check-out/).click();
  await expect(ticket(page)).toBeVisible();
});
