import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDatePicker } from '../../src/services/datePicker/createNativeDatePicker';
import { ThemeProvider } from '../../src/theme';

const SELECTED_DATE = new Date('2026-10-05');

function selectDate(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const DatePicker = createNativeDatePicker();
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <ThemeProvider preference="light">
      <DatePicker accessibilityLabel="First day" date={0} maximumDate={Date.now()} {...handlers} />
    </ThemeProvider>,
  );
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);
  return handlers;
}

test.each(['android', 'ios'] as const)('%s reports the selected date in ms', platform => {
  expect(selectDate(platform).onChange).toHaveBeenCalledWith(SELECTED_DATE.getTime());
});

test('the Android dialog closes after a selection', () => {
  expect(selectDate('android').onClose).toHaveBeenCalledTimes(1);
});

test('the iOS calendar stays open after a selection', () => {
  expect(selectDate('ios').onClose).not.toHaveBeenCalled();
});
