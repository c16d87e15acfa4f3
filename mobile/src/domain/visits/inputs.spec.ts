import { companionsInputSchema, mealInputSchema, noteInputSchema, rideInputSchema } from './inputs';

const ride = fields =>
  rideInputSchema.safeParse({
    attractionId: 'a.b',
    count: '1',
    waitMin: '',
    seat: '',
    note: '',
    time: null,
    ...fields,
  });
const meal = fields =>
  mealInputSchema.safeParse({ item: 'うどん', priceYen: '', photo: null, time: null, ...fields });
const messages = result => result.error?.issues.map(issue => `${issue.path}: ${issue.message}`);

describe('numbers', () => {
  it.each(['1200', '１２００', '1,200', '１，２００', '¥1200', '￥1,200', ' 1200円 '])(
    'reads %s',
    priceYen => {
      expect(meal({ priceYen }).data.priceYen).toBe(1200);
    },
  );

  it.each(['12.5', '-1', '−1', '1,20', '1e3', '12 00', 'free', '10000000'])(
    'refuses %s',
    priceYen => {
      expect(messages(meal({ priceYen }))).toEqual(['priceYen: rules.priceYen']);
    },
  );

  it('takes 0 as a value and blank as none', () => {
    expect([meal({ priceYen: '0' }).data.priceYen, meal({ priceYen: '　' }).data.priceYen]).toEqual(
      [0, null],
    );
    expect([ride({ waitMin: '0' }).data.waitMin, ride({}).data.waitMin]).toEqual([0, null]);
  });

  it('holds counts to 1–50 and waits to 0–600', () => {
    expect(ride({ count: '50', waitMin: '600' }).data).toMatchObject({ count: 50, waitMin: 600 });
    expect(messages(ride({ count: '51', waitMin: '601' }))).toEqual([
      'count: rules.count',
      'waitMin: rules.waitMin',
    ]);
    expect(messages(ride({ count: '0' }))).toEqual(['count: rules.count']);
    expect(messages(ride({ count: '' }))).toEqual(['count: rules.count']);
  });
});

describe('text', () => {
  it('counts code points after trimming, and cuts nothing short', () => {
    expect(meal({ item: ` ${'🍜'.repeat(60)}\n` }).data.item).toBe('🍜'.repeat(60));
    expect(messages(meal({ item: '🍜'.repeat(61) }))).toEqual(['item: rules.mealItemTooLong']);
    expect(messages(meal({ item: '　' }))).toEqual(['item: rules.mealItemMissing']);
    expect(noteInputSchema.safeParse({ text: '𠮷'.repeat(2000), time: null }).success).toBe(true);
    expect(noteInputSchema.safeParse({ text: 'あ'.repeat(2001), time: null }).success).toBe(false);
  });

  it('keeps a companion who was typed but not made a chip, once', () => {
    const read = typed => companionsInputSchema.parse({ companions: ['母'], typed }).companions;
    expect([read(' 父 '), read('母'), read('')]).toEqual([['母', '父'], ['母'], ['母']]);
  });
});
