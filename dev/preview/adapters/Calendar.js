import dayjs from 'dayjs';
import {useState} from 'react';
import './Calendar.css';

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

const listDays = (firstDay, dayCount) =>
  Array.from({length: dayCount}, (_, index) => firstDay.add(index, 'day'));

/** @param {import('~context/platformTypes').CalendarProps} props */
export const Calendar = ({value, minimumDate, language, onSelect}) => {
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const numberingSystem = language === 'ar' ? 'arab' : 'latn';
  const formatDay = (day, options) =>
    day.toDate().toLocaleDateString(language, {numberingSystem, ...options});

  const renderDay = day => {
    const date = day.format(DATE_FORMAT);
    return (
      <button
        key={date}
        data-testid={`calendar-day-${date}`}
        aria-label={formatDay(day, {dateStyle: 'long'})}
        aria-pressed={date === value}
        disabled={date < minimumDate}
        style={{gridColumn: day.day() + 1}}
        onClick={() => onSelect(date)}>
        {formatDay(day, {day: 'numeric'})}
      </button>
    );
  };

  return (
    <div className="calendar">
      <button
        aria-label="Previous month"
        disabled={!month.isAfter(minimumDate)}
        onClick={() => setMonth(month.subtract(1, 'month'))}>
        ‹
      </button>
      <span className="calendar-month">{formatDay(month, {month: 'long', year: 'numeric'})}</span>
      <button aria-label="Next month" onClick={() => setMonth(month.add(1, 'month'))}>
        ›
      </button>
      {listDays(month.day(0), DAYS_PER_WEEK).map(day => (
        <small key={day.day()}>{formatDay(day, {weekday: 'short'})}</small>
      ))}
      {listDays(month, month.daysInMonth()).map(renderDay)}
    </div>
  );
};
