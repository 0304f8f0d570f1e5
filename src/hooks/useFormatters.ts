import type { Formatters } from '../utils/formatters';
import { useStores } from './useStores';

export function useFormatters(): Formatters {
  return useStores().formatters;
}
