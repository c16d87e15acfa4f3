import { sumBy } from 'es-toolkit';
import { places } from '../../../../test/support/statsLogs';
import { aVisit, FUJIYAMA } from '../../../../test/support/visits';
import { abridge } from './abridge';
import { fit, widthOf, wrap } from './fit';
import { TIMELINE, timelinePages } from './timelinePages';

const MORNING = '2026-05-02T09:00+09:00';
const squeezed = (text: string) => text.replace(/\s/g, '');

describe('fitting text', () => {
  test.each([
    ['a title', { width: 264, lines: 2, size: 26 }],
    ['a stamp', { width: 74, lines: 4, size: 13 }],
    ['a line of a list', { width: 200, lines: 2, size: 11 }],
  ])('every name in the catalog fits %s whole', (_, room) => {
    const names = [...places.parks, ...places.attractions].flatMap(({ name, nameJa }) => [
      name,
      nameJa ?? name,
    ]);
    const misfits = names.filter(name => {
      const { size, lines } = fit(name, room);
      return (
        lines.length > room.lines ||
        lines.some(line => widthOf(line) * size > room.width + 0.01) ||
        squeezed(lines.join('')) !== squeezed(name)
      );
    });
    expect(misfits).toEqual([]);
  });

  test('lines break between words, and never before a small kana or a long vowel', () => {
    expect(wrap('Nagashima Spa Land', 9)).toEqual(['Nagashima Spa', 'Land']);
    expect(wrap('ユニバーサル・スタジオ', 9)).toEqual(['ユニバーサル・', 'スタジオ']);
    expect(wrap('東京ディズニーシー', 3)).toEqual(['東京', 'ディズ', 'ニー', 'シー']);
  });

  test('text that can’t fit says so with an ellipsis', () => {
    const room = { width: 40, lines: 2, size: 12, smallest: 10 };
    expect(fit('あ'.repeat(2000), room).lines).toEqual(['ああああ', 'あああ…']);
  });

  test('a word longer than the line is split, and an emoji never is', () => {
    expect(wrap('aaaaaa', 2)).toEqual(['aaa', 'aaa']);
    const emoji = ['🎢', '👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', '❤️', '1️⃣'];
    expect(wrap(emoji.join(''), 2)).toEqual(emoji);
  });

  test('Russian and Korean words stay whole, and no line ends on an opening bracket', () => {
    expect(wrap('Русские горки', 8)).toEqual(['Русские', 'горки']);
    expect(wrap('롯데월드 어드벤처', 7)).toEqual(['롯데월드', '어드벤처']);
    expect(wrap('お化け屋敷「怨霊」', 6)).toEqual(['お化け屋敷', '「怨霊」']);
  });

  test('a note of many short lines keeps to its room', () => {
    const room = { width: 270, lines: 2, size: 13, smallest: 11 };
    expect(fit('朝\n\n昼\n夜', room).lines).toEqual(['朝', '昼…']);
  });
});

test('a list never ends in "and 1 more"', () => {
  expect(abridge([1, 2, 3], 2)).toEqual({ shown: [1, 2, 3], more: 0 });
  expect(abridge([1, 2, 3, 4], 2)).toEqual({ shown: [1, 2], more: 2 });
});

describe.each(['story', 'square'] as const)('a %s timeline', format => {
  const overflowing = pages =>
    pages.filter(rows => sumBy(rows, row => row.height) > TIMELINE.room[format]);

  test('of 60 rides becomes several images that hold each ride once', () => {
    const visit = aVisit(MORNING, { rides: Array(60).fill(FUJIYAMA) });
    const pages = timelinePages(visit, format, false);
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flat().map(row => row.item.id)).toEqual(visit.rides.map(ride => ride.id));
    expect(overflowing(pages)).toEqual([]);
  });

  test('of an empty visit is one image', () => {
    expect(timelinePages(aVisit(MORNING), format, true)).toEqual([[]]);
  });

  test('has no notes until they are turned on, and then has the longest whole', () => {
    const text = 'あ'.repeat(2000);
    const visit = aVisit(MORNING, {
      rides: [{ note: 'Wow' }],
      notes: [{ id: 'note', text, at: '2026-05-02T03:00:00.000Z' }],
    });
    const printed = pages =>
      pages
        .flat()
        .flatMap(row => row.lines)
        .join('');
    expect(printed(timelinePages(visit, format, false))).toBe('');
    expect(printed(timelinePages(visit, format, true))).toBe(`Wow${text}`);
    expect(overflowing(timelinePages(visit, format, true))).toEqual([]);
  });
});
