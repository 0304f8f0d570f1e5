import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { formatCount } from '../../../utils/format';
import { Banner } from '../../ui/Banner';

interface UnreadableSessionsBannerProps {
  sessionCount: number;
}

export function UnreadableSessionsBanner({
  sessionCount,
}: UnreadableSessionsBannerProps): JSX.Element | null {
  if (sessionCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      title={`Couldn't read ${formatCount(sessionCount, 'lesson')}`}
      message="Student totals cover the other lessons only."
    />
  );
}
