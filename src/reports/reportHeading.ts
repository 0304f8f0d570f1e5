import type { Settings } from '../domain/settings';

export type ReportHeading = Pick<Settings, 'schoolName' | 'teacherName'>;

export function listHeadingNames({ schoolName, teacherName }: ReportHeading): string[] {
  return [schoolName, teacherName].filter(name => name !== undefined);
}
