import { useMemo } from 'react';
import { createNameDetector } from '../domain/roster/nameDetector';
import { useRoster } from './useRoster';
import { useDisplayStore } from './useStores';

/**
 * For `text` that the teacher typed. Returns `fallback` instead while the tablet is mirrored to the
 * class, if `text` names a student of `classId`.
 */
export function useProjectableText(text: string, classId: string, fallback: string): string {
  const hidesNames = useDisplayStore(state => state.hidesNames);
  const roster = useRoster(classId);
  const containsName = useMemo(() => createNameDetector(roster), [roster]);
  return hidesNames && containsName(text) ? fallback : text;
}
