.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  place-items: center;
  row-gap: 2px;
  color: light-dark(#0f2a44, #eef3f9);
  color-scheme: light dark;
  font:
    15px Poppins-Medium,
    IBMPlexSansArabic-Medium;
}

.calendar-month {
  grid-column: span 5;
}

.calendar small {
  color: light-dark(#566579, #a3b3c6);
}

.calendar button {
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.calendar button:disabled {
  opacity: 0.3;
  cursor: default;
}

.calendar button[aria-pressed='true'] {
  background: #f5a249;
  color: #0f2a44;
}
