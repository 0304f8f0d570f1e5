import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { formatCount } from '../../utils/format';
import { Banner } from '../Banner';

interface UnreadableLessonsBannerProps {
  lessonCount: number;
}

export function UnreadableLessonsBanner({
  lessonCount,
}: UnreadableLessonsBannerProps): JSX.Element | null {
  if (lessonCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      title={`Couldn't read ${formatCount(lessonCount, 'lesson')}`}
      message="Student totals cover the other lessons only."
    />
  );
}
