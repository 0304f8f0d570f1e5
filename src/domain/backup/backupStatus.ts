import * as z from 'zod';

export const backupStatusSchema = z.object({
  recoveryCode: z.string().optional(),
  /** True once the teacher has confirmed that she noted `recoveryCode`. */
  isCodeConfirmed: z.boolean().optional(),
  lastBackupAt: z.iso.datetime().optional(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;
