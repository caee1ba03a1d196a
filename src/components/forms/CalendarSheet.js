import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, SheetTitle} from '~components/common';
import {usePlatform} from '~context/PlatformContext';

const DateSelection = ({value, onSelect, ...calendarProps}) => {
  const {t} = useTranslation();
  const {Calendar} = usePlatform().datePicker;
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <>
      <Calendar {...calendarProps} value={selectedDate} onSelect={setSelectedDate} />
      <Button label={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </>
  );
};

/**
 * Shows the inline calendar and calls `onSelect` only on Done. The iOS calendar reports a date when
 * its month wheel turns, and none for a tap on the selected day.
 */
export const CalendarSheet = ({isVisible, title, ...calendarProps}) => (
  <Sheet isVisible={isVisible} onClose={calendarProps.onDismiss}>
    <SheetTitle>{title}</SheetTitle>
    <DateSelection {...calendarProps} />
  </Sheet>
);
