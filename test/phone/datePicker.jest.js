/* global afterEach, expect, jest, test */
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/device/DatePicker.js';

afterEach(() => jest.restoreAllMocks());

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker day="2025-03-20" maxDay="2025-03-31" {...callbacks} />);
  return callbacks;
}

/** Each function renders the picker, acts on its native side, and returns the picker's callbacks. */
const { pickDate, cancelPicker } = Platform.select({
  ios: {
    pickDate(date) {
      const callbacks = renderPicker();
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
      });
      fireEvent.press(screen.getByText('Confirm'));
      return callbacks;
    },
    cancelPicker() {
      const callbacks = renderPicker();
      fireEvent.press(screen.getByText('Cancel'));
      return callbacks;
    },
  },
  android: {
    pickDate(date) {
      mockAndroidDialogDateChange(date);
      return renderPicker();
    },
    cancelPicker() {
      mockAndroidDialogDismissal();
      return renderPicker();
    },
  },
});

test.each(['00:00', '23:59'])('a date picked at %s local time returns that day', async (time) => {
  const { onConfirm } = pickDate(new Date(`2025-03-09T${time}`));
  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2025-03-09'));
});

test('cancelling returns no day', async () => {
  const { onConfirm, onCancel } = cancelPicker();
  await waitFor(() => expect(onCancel).toHaveBeenCalled());
  expect(onConfirm).not.toHaveBeenCalled();
});
