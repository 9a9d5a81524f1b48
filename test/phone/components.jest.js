/* global beforeAll, describe, expect, jest, test */
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { Dropdown } from '../../src/components/Dropdown.js';
import { ErrorText } from '../../src/components/ErrorText.js';
import { KeyboardSafeView } from '../../src/components/KeyboardSafeView.js';
import { useToday } from '../../src/state/today.js';

describe('Dropdown', () => {
  const options = [
    { value: 'open', label: 'Open' },
    { value: 'sold', label: 'Sold' },
  ];

  test('the view that a screen reader focuses carries the label and the value', async () => {
    render(<Dropdown label="Status" options={options} value="open" />);
    expect((await screen.findByRole('button', { name: 'Status: Open' })).type).toBe('View');
  });

  test('pressing an option reports its value', async () => {
    const onChange = jest.fn();
    render(<Dropdown label="Status" options={options} value="open" onChange={onChange} />);
    fireEvent.press(await screen.findByRole('button', { expanded: false }));
    fireEvent.press(screen.getByText('Sold'));
    expect(onChange).toHaveBeenCalledWith('sold');
  });
});

test('an error message is announced to screen readers', () => {
  render(<ErrorText message="Tag is required" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Tag is required');
});

describe('a KeyboardSafeView that mounts while the keyboard is open', () => {
  // Accessing `Keyboard` loads the module, which then starts to track the native events.
  beforeAll(() => Keyboard.dismiss());

  function emitKeyboardEvent(eventName, height) {
    return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
  }

  async function mountUnderKeyboard() {
    await emitKeyboardEvent('keyboardDidShow', 300);
    render(<KeyboardSafeView />);
  }

  test('adds a spacer only on Android, which sends no further event', async () => {
    await mountUnderKeyboard();
    expect(screen.queryAllByTestId('keyboard-spacer')).toHaveLength(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  test.each(['keyboardDidHide', 'keyboardDidShow'])('has no spacer after %s', async (eventName) => {
    await mountUnderKeyboard();
    await emitKeyboardEvent(eventName, 250);
    expect(screen.queryByTestId('keyboard-spacer')).toBeNull();
  });
});

test('a mounted component gets the new day at midnight', async () => {
  jest.setSystemTime(new Date('2026-03-01T23:59:00'));
  const { result } = renderHook(useToday);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(result.current).toBe('2026-03-02');
});
