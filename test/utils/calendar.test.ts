import { listMonthWeeks } from '../../src/utils/calendar';

function getDayNumbers(isoDate: string, weekIndex: number) {
  return listMonthWeeks(Date.parse(isoDate))[weekIndex]?.map(day => day && new Date(day).getDate());
}

test('a month that starts on a Sunday has one day in its first week', () => {
  expect(getDayNumbers('2026-11-15', 0)).toEqual([null, null, null, null, null, null, 1]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getDayNumbers('2028-02-01', 4)).toEqual([28, 29, null, null, null, null, null]);
});
