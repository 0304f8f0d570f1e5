import { getCountry, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { Locale } from './Locale';

/** Reads the device settings once. A change takes effect at the next launch. */
export function createNativeLocale(): Locale {
  return {
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock(),
  };
}
