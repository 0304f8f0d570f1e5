import type { RootStackParamList } from '../types/navigation';

const STUDENT_ROUTE_NAMES: (keyof RootStackParamList)[] = ['WallBoard'];

/** True for a screen that is made for a mirrored projector: it has no name, bpm or alert. */
export function isStudentRoute(routeName: string | undefined): boolean {
  return STUDENT_ROUTE_NAMES.some(name => name === routeName);
}
