import './mockDeviceLibraries';

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createDatePicker} from '~native/datePicker';

const props = {
  value: '2027-03-10',
  minimumDate: '2027-03-01',
  language: 'ar',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

const createPlatformDatePicker = platformName => {
  jest.replaceProperty(Platform, 'OS', platformName);
  return createDatePicker();
};

test.each([
  ['android', 'dialog'],
  ['ios', 'inline'],
])('the presentation on %s is %s', (platformName, expectedPresentation) => {
  expect(createPlatformDatePicker(platformName).presentation).toBe(expectedPresentation);
});

describe('on iOS', () => {
  beforeEach(() => {
    const {Calendar} = createPlatformDatePicker('ios');
    render(<Calendar {...props} />);
  });

  test('dates are parsed as local midnight', () => {
    expect(screen.root.props).toMatchObject({
      value: new Date(2027, 2, 10),
      minimumDate: new Date(2027, 2, 1),
    });
  });

  test.each([0, 23])('a selection at hour %d keeps its local date', hour => {
    screen.root.props.onValueChange({}, new Date(2027, 2, 15, hour, 30));

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-15');
  });
});

describe('on Android', () => {
  let Calendar;

  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    Calendar = createPlatformDatePicker('android').Calendar;
    render(<Calendar {...props} />);
  });

  test('a selection is reported', () => {
    getDialogOptions().onValueChange({}, new Date(2027, 2, 15));

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-15');
  });

  test('cancellation is reported', () => {
    getDialogOptions().onDismiss();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('a new callback prop does not reopen the dialog', () => {
    screen.rerender(<Calendar {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    DateTimePickerAndroid.dismiss.mockClear();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
