import { findAssignedStrap, type Strap } from '../domain/straps/strap';
import { useStrapStore } from './useStores';

export function useAssignedStrap(studentId: string): Strap | undefined {
  return useStrapStore(state => findAssignedStrap(state, studentId));
}
