import { createTestBilling } from '../../../../test/doubles/testBilling';
import { launch, setClock } from '../../../../test/support/app';
import { run, settle } from '../../../../test/support/pro';
import { savingOf } from '../../domain/pro/plans';
import { DAY, MINUTE } from '../../domain/time';

const expiresAt = '2026-06-01T00:00:00.000Z';
const EXPIRY = Date.parse(expiresAt);

const subscriber = () => run(createTestBilling({ isPro: true, expiresAt }));
const isPro = app => app.pro.getState().isPro;

beforeEach(() => setClock(EXPIRY - 10 * DAY));

describe('buying', () => {
  it('needs no account, and is remembered while billing is unreachable', async () => {
    const app = await run();
    expect(await app.pro.purchase('pro.monthly')).toBe('purchased');
    expect(app.session.getState().account).toBeNull();
    app.billing.mode = 'unreachable';
    expect(isPro(await run(app.billing, app.device))).toBe(true);
  });

  it.each(['cancelled', 'refused'])('changes nothing when %s', async mode => {
    const app = await run();
    const settings = app.settings.getState();
    app.billing.mode = mode;
    expect(await app.pro.purchase('pro.yearly')).toBe(mode);
    expect(isPro(app)).toBe(false);
    expect(app.settings.getState()).toBe(settings);
  });

  it('says when the store is unreachable, has no plans or was never handed in', async () => {
    const { pro, billing } = await run();
    billing.getPlans = async () => [];
    await expect(pro.getPlans()).rejects.toThrow('pro.noPlans');
    billing.mode = 'unreachable';
    await expect(pro.purchase('pro.yearly')).rejects.toThrow('pro.unreachable');
    await expect((await launch()).pro.getPlans()).rejects.toThrow('pro.unavailable');
  });

  it('works on a phone that is too full to note it', async () => {
    const app = await run();
    app.device.storage.failWrites();
    await app.pro.purchase('pro.yearly');
    expect(isPro(app)).toBe(true);
  });

  it('is not undone by a slow check that was asked before it', async () => {
    const billing = createTestBilling();
    let answer;
    billing.getStatus = () => new Promise(resolve => (answer = resolve));
    const app = await run(billing);
    expect(app.pro.getState().isChecked).toBe(false);
    await app.pro.purchase('pro.yearly');
    answer({ isPro: false, expiresAt: null });
    await settle();
    expect(isPro(app)).toBe(true);
  });

  it('rounds the saving of the yearly plan down', async () => {
    const plans = await (await run()).pro.getPlans();
    expect(plans.map(plan => savingOf(plan, plans))).toEqual([0, 36]);
  });
});

it('restores a subscription from another phone, and says when there is none', async () => {
  const app = await run();
  expect(await app.pro.restore()).toBe(false);
  app.billing.receipt = { expiresAt, isOnThisPhone: false };
  await app.pro.check();
  expect(isPro(app)).toBe(false);
  expect(await app.pro.restore()).toBe(true);
  expect(app.settings.getState()).toMatchObject({ isPro: true, proExpiresAt: expiresAt });
});

describe('expiry', () => {
  it.each([
    [3 * DAY, true],
    [3 * DAY + 1, false],
  ])('with failing checks, %d ms after it leaves Pro %s', async (after, expected) => {
    const app = await subscriber();
    app.billing.mode = 'unreachable';
    setClock(EXPIRY + after);
    app.device.setForeground(true);
    await settle();
    expect(isPro(app)).toBe(expected);
    expect(isPro(await run(app.billing, app.device))).toBe(expected);
  });

  it('refuses once the grace is over, even before any check', async () => {
    const { pro } = await subscriber();
    setClock(EXPIRY + 3 * DAY + 1);
    expect(() => pro.require('stats')).toThrow('pro.locked.stats');
  });

  it('applies a definite "not Pro" at once, and gives no grace after it', async () => {
    const app = await subscriber();
    app.billing.receipt = null;
    await app.pro.check();
    expect(isPro(app)).toBe(false);
    app.billing.mode = 'unreachable';
    expect(isPro(await run(app.billing, app.device))).toBe(false);
  });

  it('is noticed while the app stays open', async () => {
    const timers = jest.spyOn(globalThis, 'setInterval');
    const app = await subscriber();
    setClock(EXPIRY + 1);
    timers.mock.calls.filter(([, ms]) => ms === MINUTE).forEach(([tick]) => tick());
    await settle();
    expect(isPro(app)).toBe(false);
  });

  it('remembers the theme colour', async () => {
    const app = await subscriber();
    await app.settings.set({ themeColor: 'sakura' });
    setClock(EXPIRY + 1);
    const { settings } = await run(app.billing, app.device);
    expect(settings.getState()).toMatchObject({ isPro: false, themeColor: 'sakura' });
  });
});

it('leaves Pro alone on signing out', async () => {
  const app = await subscriber();
  await app.session.signOut();
  expect(isPro(app)).toBe(true);
});
