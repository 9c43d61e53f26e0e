import Calendar from './Calendar';
import Sheet from './Sheet';

/** Closes once a day is chosen. `children` appear above the calendar. */
const CalendarSheet = ({ value, minDay, maxDay, onChange, onClose, children, ...sheetProps }) => {
  const chooseDay = (day) => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
      {children}
      <Calendar value={value} minDay={minDay} maxDay={maxDay} onChange={chooseDay} />
    </Sheet>
  );
};

export default CalendarSheet;
