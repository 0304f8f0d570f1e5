import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useRadioStore } from '../../../hooks/useStores';
import { InlineNotice } from '../../ui/InlineNotice';

/** Renders nothing unless the straps share the connections by rotation. */
export function RotationNotice(): JSX.Element | null {
  const intervalSeconds = useRadioStore(state => state.rotationIntervalSeconds);
  if (intervalSeconds === null) {
    return null;
  }
  return (
    <InlineNotice
      icon={RefreshCw}
      text={`Straps are taking turns. Each updates about every ${intervalSeconds}\u00A0s.`}
    />
  );
}
