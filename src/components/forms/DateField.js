import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {ChipGroup} from '~components/common';
import {usePlatform} from '~context/PlatformContext';
import {selectToday} from '~redux/marketSlice';
import {formatDate} from '~translations';
import {addDays} from '~utils/calendarDates';
import {CalendarSheet} from './CalendarSheet';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

const getSelectedOption = (date, today) => {
  if (!date) {
    return null;
  }
  if (date === today) {
    return 'today';
  }
  return date === addDays(today, 1) ? 'tomorrow' : 'other';
};

/** A calendar date in the market's time zone, from today on. */
export const DateField = ({name, label, isOptional = false}) => {
  const {t, i18n} = useTranslation();
  const {Calendar, presentation} = usePlatform().datePicker;
  const store = useStore();
  const today = useSelector(selectToday);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  // Midnight may have passed since the last render.
  const getCurrentDate = () => selectToday(store.getState());

  const validateDate = date => {
    if (!date) {
      return isOptional ? undefined : t('validation.dateRequired');
    }
    return date < getCurrentDate() ? t('validation.pastDate') : undefined;
  };
  const {value, onChange, errorMessage, frameRef} = useField({name, validate: validateDate});
  const selectedOption = getSelectedOption(value, today);

  const options = [
    {value: 'today', label: t('format.today')},
    {value: 'tomorrow', label: t('format.tomorrow')},
    {
      value: 'other',
      icon: 'calendar-outline',
      label: selectedOption === 'other' ? formatDate(value) : t('common.otherDate'),
    },
  ];

  const selectOption = option => {
    if (option === 'other') {
      Keyboard.dismiss();
      setIsCalendarOpen(true);
    } else if (isOptional && option === selectedOption) {
      onChange(null);
    } else {
      onChange(addDays(getCurrentDate(), option === 'today' ? 0 : 1));
    }
  };

  const closeCalendar = () => setIsCalendarOpen(false);

  const selectDate = date => {
    closeCalendar();
    onChange(date);
  };

  const calendarProps = {
    value: value && value > today ? value : today,
    minimumDate: today,
    language: i18n.language,
    onSelect: selectDate,
    onDismiss: closeCalendar,
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      note={isOptional ? t('common.optional') : null}
      errorMessage={errorMessage}>
      <ChipGroup label={label} options={options} value={selectedOption} onChange={selectOption} />
      {presentation === 'dialog' ? (
        isCalendarOpen && <Calendar {...calendarProps} />
      ) : (
        <CalendarSheet isVisible={isCalendarOpen} title={label} {...calendarProps} />
      )}
    </FieldFrame>
  );
};
