import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { toLocalDate, toLocalDay } from '../herd/dates.js';

/** The system's date picker, shown for as long as it is mounted. It takes and returns calendar days. */
export function DatePicker({ day, maxDay, onConfirm, onCancel }) {
  // On iOS an open keyboard would cover the picker.
  useEffect(() => Keyboard.dismiss(), []);
  // iOS shows the maximum for a later date, but would confirm the later date.
  const initialDay = maxDay && day > maxDay ? maxDay : day;
  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      date={toLocalDate(initialDay)}
      maximumDate={maxDay ? toLocalDate(maxDay) : undefined}
      onConfirm={(date) => onConfirm(toLocalDay(date))}
      onCancel={onCancel}
    />
  );
}
