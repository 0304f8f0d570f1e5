export interface Locale {
  /** ISO 3166-1 alpha-2. Selects the date order and the paper size. */
  countryCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}
