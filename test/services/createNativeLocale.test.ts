import { createNativeLocale } from '../../src/services/locale/createNativeLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  uses24HourClock: () => true,
}));

test("reads the device's regional settings", () => {
  expect(createNativeLocale()).toEqual({
    countryCode: 'DE',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});
