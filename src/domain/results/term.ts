import * as z from 'zod';

/** A named period. Its days are calendar dates, so a change of time zone moves neither. */
export const termSchema = z.object({
  id: z.string(),
  name: z.string(),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
});
export type Term = z.infer<typeof termSchema>;
