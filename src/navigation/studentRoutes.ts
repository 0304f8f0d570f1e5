import type { RootStackParamList } from '../types/navigation';

const STUDENT_ROUTE_NAMES: (keyof RootStackParamList)[] = ['GetReady', 'WallBoard'];

/** True for a screen that has no name, bpm or alert while `hidesNames` is set. */
export function isStudentRoute(routeName: string | undefined): boolean {
  return STUDENT_ROUTE_NAMES.some(name => name === routeName);
}
