import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

// Both conversions use local time; `new Date('YYYY-MM-DD')` and `toISOString` would use UTC.
const parseDate = dateText => dayjs(dateText).toDate();
const serializeDate = date => dayjs(date).locale('en').format('YYYY-MM-DD');

/**
 * Android's dialog, which follows the system language. The library's component reopens the dialog
 * and resets its selection whenever a callback prop changes, so this uses the imperative API.
 *
 * @param {import('~context/platformTypes').CalendarProps} props
 */
const DialogCalendar = ({value, minimumDate, onSelect, onDismiss}) => {
  const reportSelection = useEffectEvent(date => onSelect(serializeDate(date)));
  const reportDismissal = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(value),
      minimumDate: parseDate(minimumDate),
      onValueChange: (event, date) => reportSelection(date),
      onDismiss: () => reportDismissal(),
    });
  }, [value, minimumDate]);

  useEffect(() => {
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

/** @param {import('~context/platformTypes').CalendarProps} props */
const InlineCalendar = ({value, minimumDate, language, onSelect}) => (
  <DateTimePicker
    mode="date"
    display="inline"
    locale={language}
    value={parseDate(value)}
    minimumDate={parseDate(minimumDate)}
    onValueChange={(event, date) => onSelect(serializeDate(date))}
  />
);

/** @returns {import('~context/platformTypes').DatePicker} */
export const createDatePicker = () =>
  Platform.OS === 'android'
    ? {presentation: 'dialog', Calendar: DialogCalendar}
    : {presentation: 'inline', Calendar: InlineCalendar};
