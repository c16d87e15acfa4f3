import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { launch } from '../../../../test/support/app';
import { wholeLog } from '../../../../test/support/statsLogs';
import { aVisit } from '../../../../test/support/visits';
import { FORMATS } from '../../domain/share/formats';
import { materialOf } from '../../domain/share/material';
import { StoresContext } from '../../hooks/useStores';
import { DEFAULT_OPTIONS } from './cards/card';
import ReceiptCard from './cards/ReceiptCard';
import PosterFrame from './poster/PosterFrame';
import { TEMPLATES } from './templates';

const SECRET = 'Secret';
const visit = aVisit('2026-05-02T09:00+09:00', {
  note: SECRET,
  companions: [SECRET],
  rides: [{ waitMin: 45, note: SECRET }],
  notes: [{ id: 'note', text: SECRET, at: '2026-05-02T03:00:00.000Z' }],
});
const material = materialOf(
  wholeLog([visit, aVisit('2026-04-02T09:00+09:00')]),
  [{ badgeId: 'firstStub', earnedAt: visit.entryAt }],
  { visitId: visit.id },
  visit.date,
);

test('a card keeps to the park’s clock, and gives no time in the park without an exit', async () => {
  const stores = await launch();
  const abroad = aVisit('2026-05-02T21:00-07:00', { timeZone: 'America/Los_Angeles' });
  const print = exitAt =>
    render(
      <StoresContext value={stores}>
        <ReceiptCard material={{ visit: { ...abroad, exitAt } }} options={DEFAULT_OPTIONS} />
      </StoresContext>,
    );
  print(null);
  expect(screen.getByText('Sat 2 May 2026')).toBeOnTheScreen();
  expect(screen.getByText(/^In at 21:00/)).toBeOnTheScreen();
  expect(screen.queryByText('Time in the park')).toBeNull();
  print('2026-05-03T07:30:00.000Z');
  expect(screen.getByText(/^21:00 – 0:30/)).toBeOnTheScreen();
  expect(screen.getByText('3 h 30 min')).toBeOnTheScreen();
});

describe.each(['story', 'square'])('on a phone with two pixels to a point, a %s', format => {
  test.each(TEMPLATES)(
    '$name card has 1080 real pixels, fixed text and nothing private',
    async ({ Card, count }) => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
      const complaints = jest.spyOn(console, 'error');
      const stores = await launch();
      const options = { ...DEFAULT_OPTIONS, format };
      for (const index of range(count?.({ material, options }) ?? 1)) {
        render(
          <StoresContext value={stores}>
            <PosterFrame
              format={format}
              width={200}
              pixels={FORMATS[format].width}
              cornerRadius={0}>
              <Card material={material} options={options} index={index} />
            </PosterFrame>
          </StoresContext>,
        );
        const [captured] = screen.UNSAFE_getAllByProps({ collapsable: false });
        const scalings = screen.UNSAFE_getAllByType(Text).map(text => text.props.allowFontScaling);
        expect(StyleSheet.flatten(captured.props.style).width).toBe(540);
        expect(new Set(scalings)).toEqual(new Set([false]));
        expect(screen.queryAllByText(new RegExp(SECRET, 'i'))).toHaveLength(0);
      }
      expect(complaints).not.toHaveBeenCalled();
    },
  );
});
