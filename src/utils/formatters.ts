import { formatMinutes } from './format';

type DateInput = string | number;

interface FormatOptions {
  countryCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

/** A date is an ISO string or ms since the epoch, and is shown in the device's time zone. */
export interface Formatters {
  /** "7 Jan" */
  formatShortDate(date: DateInput): string;
  /** "7 Jan 2027" */
  formatDate(date: DateInput): string;
  /** "Thursday 7 January" */
  formatLongDate(date: DateInput): string;
  /** "January 2027" */
  formatMonth(date: DateInput): string;
  /** "10:05" */
  formatTime(date: DateInput): string;
  /** 100 seconds is "1.7". */
  formatMinutes(seconds: number): string;
}

/** The app's text is English. Date order, clock and decimal separator follow the region. */
export function createFormatters(options: FormatOptions): Formatters {
  function createDateFormatter(fields: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    const dateFormat = new Intl.DateTimeFormat(`en-${options.countryCode}`, fields);
    return date => dateFormat.format(new Date(date));
  }

  const hourCycle = options.uses24HourClock ? 'h23' : 'h12';
  return {
    formatShortDate: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit', hourCycle }),
    formatMinutes: seconds => formatMinutes(seconds, options.decimalSeparator),
  };
}
