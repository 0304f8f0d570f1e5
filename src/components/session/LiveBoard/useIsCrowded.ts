import { useWindowDimensions } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';

const FULL_SIZE_ROW_WIDTH = 1120;

/** True where the header and the controls need small text and no icons: a phone or a small tablet. */
export function useIsCrowded(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { isCompact, fitsOneRow } = useBreakpoints();

  return isCompact || (fitsOneRow && width / fontScale < FULL_SIZE_ROW_WIDTH);
}
