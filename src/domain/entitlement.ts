import * as z from 'zod';

const FREE_CLASS_LIMIT = 1;

export const entitlementSchema = z.object({ isPro: z.boolean(), checkedAt: z.iso.datetime() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export function canCreateClass(classCount: number, isPro: boolean): boolean {
  return isPro || classCount < FREE_CLASS_LIMIT;
}
