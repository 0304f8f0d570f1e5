import type { Locale } from '../src/services/locale/Locale';

export const PREVIEW_LOCALES = {
  GB: { countryCode: 'GB', decimalSeparator: '.', uses24HourClock: true },
  US: { countryCode: 'US', decimalSeparator: '.', uses24HourClock: false },
  DE: { countryCode: 'DE', decimalSeparator: ',', uses24HourClock: true },
  FR: { countryCode: 'FR', decimalSeparator: ',', uses24HourClock: true },
} satisfies Record<string, Locale>;

export type PreviewCountryCode = keyof typeof PREVIEW_LOCALES;
