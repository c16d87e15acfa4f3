import { expect, test } from './support';
import { button, checkIn, openTab, paywallOf } from './support/steps';

const now = '2026-05-02T09:00+09:00';

/** The names of the controls that a celebration lies over. */
function covered(banner) {
  const a = banner.getBoundingClientRect();
  return [...document.querySelectorAll('[role=button], [role=link], [role=tab]')]
    .filter(control => {
      const b = control.getBoundingClientRect();
      return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    })
    .map(control => control.ariaLabel);
}

for (const [reducedMotion, sparks] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`a celebration covers no control, with motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ now });
    // The celebration stays for as long as the test needs.
    await page.evaluate(() => {
      const wait = window.setTimeout;
      window.setTimeout = (run, ms) => wait(run, ms > 2000 ? 600_000 : ms);
    });
    await checkIn(page);
    const celebration = page.getByTestId('celebration');
    await expect(celebration).toContainText('Level up');
    await expect(page.getByTestId('sparks')).toHaveCount(sparks);
    await expect(celebration).toHaveCSS('pointer-events', 'none');
    expect(await celebration.evaluate(covered)).toEqual([]);
    await button(page, 'Back').click();
    await expect(button(page, 'Level 2')).toBeVisible();
    await expect.poll(() => celebration.evaluate(covered)).toEqual([]);

    // Scrolled out of sight, it waits.
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 80);
    await expect(celebration).toHaveCount(0);
    await page.mouse.wheel(0, -80);
    await expect(celebration).toContainText('Level up');
  });
}

test('Profile shows the XP, an earned badge’s date and a locked one’s progress', async ({
  app,
  page,
}) => {
  await app.open({ now });
  await checkIn(page);
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(page.getByRole('listitem')).toContainText([/Visits1 × 100/, /New parks1 × 50/]);
  await expect(button(page, 'First Stub, 2 May 2026')).toBeVisible();

  await button(page, /^All badges/).click();
  await expect(button(page, /^Back Again.*3 visits.*1 \/ 3/)).toBeVisible();
  await button(page, /^Grand Finale.*Needs Pro/).click();
  await expect(page.getByRole('dialog')).toContainText('Log 100 visits');
  await button(page, 'Earn it with Pro').click();
  await expect(paywallOf(page).getByRole('heading')).toHaveText(/badge/);
});

test('About has the version, notices, credits and licences', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Profile');
  await button(page, /^About Version \d/).click();
  await expect(page.getByText('not official for any park').last()).toBeVisible();
  for (const [name, text] of [
    ['Privacy notice', 'Your log stays on this phone'],
    ['Terms of use', 'renews automatically'],
    ['Data credits', '© OpenStreetMap contributors'],
  ]) {
    await button(page, name).click();
    await expect(page.getByRole('dialog', { name })).toContainText(text);
    await button(page, 'Done').click();
  }
  await button(page, 'Licenses').click();
  await button(page, /^Geist/).click();
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
});
