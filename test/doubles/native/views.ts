import { createElement, memo, type Ref, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

/** A view that tests find by `testID` and fire events at, and whose ref takes `commands`. */
function nativeView(testID: string, commands: object = {}) {
  return function NativeView({ ref, ...props }: { ref?: Ref<object> }) {
    useImperativeHandle(ref, () => commands);
    return createElement(View, { ...props, testID });
  };
}

export const mapCommands = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };
export const maps = {
  __esModule: true,
  default: nativeView('map', mapCommands),
  Marker: nativeView('marker'),
};

export const pagerCommands = { setPage: jest.fn(), setPageWithoutAnimation: jest.fn() };
export const PagerView = nativeView('pager', pagerCommands);

interface PickerProps {
  isVisible: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** On Android it renders again only for `isVisible` and `date`, so its callbacks go stale. */
export const ModalPicker = memo(
  (props: PickerProps) => {
    if (Number(props.minimumDate) > Number(props.maximumDate)) {
      throw new Error('minimumDate is after maximumDate');
    }
    return props.isVisible ? createElement(View, { ...props, testID: 'picker' }) : null;
  },
  (before, after) =>
    Platform.OS === 'android' &&
    before.isVisible === after.isVisible &&
    before.date.getTime() === after.date.getTime(),
);
