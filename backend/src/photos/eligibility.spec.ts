import { checkTakenOn, eligibleFrom } from './eligibility';

const tokyo = { timeZone: 'Asia/Tokyo', closedYear: null };
const anaheim = { timeZone: 'America/Los_Angeles', closedYear: null };

describe('a photo becomes eligible', () => {
  it.each([
    ['2024-12-31', tokyo, '2025-01-01T04:00+09:00'],
    ['2025-03-08', anaheim, '2025-03-09T04:00-07:00'],
    ['2025-11-01', anaheim, '2025-11-02T04:00-08:00'],
  ])("at 04:00 on the park's clock after %s", (takenOn, park, expected) => {
    expect(eligibleFrom(takenOn, park, new Date(0))).toEqual(new Date(expected));
  });

  it("no earlier than its upload, so that it can't disturb a full day's draw", () => {
    const now = new Date('2025-06-01T12:00Z');
    expect(eligibleFrom('2001-01-01', tokyo, now)).toEqual(now);
  });
});

describe('a date', () => {
  const now = new Date('2025-01-01T08:30+09:00');

  it("is judged by the park's calendar", () => {
    expect(() => checkTakenOn('2025-01-01', tokyo, now)).not.toThrow();
    expect(() => checkTakenOn('2025-01-01', anaheim, now)).toThrow('in the future');
  });

  it('may fall in the year that a park closed, and no later', () => {
    const closed = { ...tokyo, closedYear: 2006 };
    expect(() => checkTakenOn('2006-12-31', closed, now)).not.toThrow();
    expect(() => checkTakenOn('2007-01-01', closed, now)).toThrow('after this park closed');
  });

  it('may not be absurdly early', () => {
    expect(() => checkTakenOn('0025-05-01', tokyo, now)).toThrow('before 1900');
  });
});
