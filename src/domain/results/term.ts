import * as z from 'zod';
import { formatIsoDate } from '../../utils/format';
import {
  createPeriod,
  getPeriodEndMs,
  getPresetPeriod,
  type Period,
  type SelectedPeriod,
} from './period';

/** A named period. Its days are calendar dates, so a change of time zone moves neither. */
export const termSchema = z.object({
  id: z.string(),
  name: z.string(),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
});
export type Term = z.infer<typeof termSchema>;

export function createTerm(id: string, name: string, { firstDay, lastDay }: Period): Term {
  return { id, name, firstDate: formatIsoDate(firstDay), lastDate: formatIsoDate(lastDay) };
}

export function getTermPeriod({ id, name, firstDate, lastDate }: Term): SelectedPeriod {
  // A date with a time and no offset is parsed in the device's time zone.
  return { id, name, ...createPeriod(`${firstDate}T12:00:00`, `${lastDate}T12:00:00`) };
}

/** `period` with the current name and dates of its term. A deleted term leaves custom dates. */
export function refreshPeriod(period: SelectedPeriod, terms: Term[]): SelectedPeriod {
  if (period.name === undefined) {
    return period;
  }
  const term = terms.find(({ id }) => id === period.id);
  return term ? getTermPeriod(term) : { ...period, id: 'custom', name: undefined };
}

/** The term that includes `nowMs` and began last. Without one, the last 12 weeks. */
export function getDefaultPeriod(terms: Term[], nowMs: number): SelectedPeriod {
  const [currentTerm] = terms
    .map(getTermPeriod)
    .filter(period => nowMs >= period.firstDay && nowMs <= getPeriodEndMs(period))
    .sort((left, right) => right.firstDay - left.firstDay || left.lastDay - right.lastDay);
  return currentTerm ?? { id: 'last12Weeks', ...getPresetPeriod('last12Weeks', nowMs) };
}
