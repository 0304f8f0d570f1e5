/** A headline figure of a report, on screen and in its PDF. */
export interface Stat {
  value: string;
  caption: string;
  /** Interprets `value`, for example against a goal. */
  note?: string;
}
