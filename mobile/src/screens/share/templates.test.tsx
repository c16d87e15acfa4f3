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
