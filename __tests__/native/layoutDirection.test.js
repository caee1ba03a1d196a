import {I18nManager} from 'react-native';

import {FLAG_WRITE_DELAY_MS, layoutDirection} from '~native/layoutDirection';

jest.useFakeTimers();
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

const DIRECTIONS = [
  ['rtl', true],
  ['ltr', false],
];

test.each(DIRECTIONS)('getDirection returns %s when isRTL is %p', (direction, isRtl) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);

  expect(layoutDirection.getDirection()).toBe(direction);
});

test.each(DIRECTIONS)('setDirection(%p) sets both flags to %p', (direction, isRtl) => {
  layoutDirection.setDirection(direction);

  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(isRtl);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(isRtl);
});

test('setDirection resolves only after the write delay', async () => {
  const onResolved = jest.fn();
  layoutDirection.setDirection('rtl').then(onResolved);

  await jest.advanceTimersByTimeAsync(FLAG_WRITE_DELAY_MS - 1);
  expect(onResolved).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});
