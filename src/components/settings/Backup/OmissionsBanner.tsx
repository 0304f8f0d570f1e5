import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRosterStore } from '../../../hooks/useStores';
import type { Omission } from '../../../services/backup/copySessions';
import { Banner } from '../../ui/Banner';

interface OmissionsBannerProps {
  omissions: Omission[];
}

export function OmissionsBanner({ omissions }: OmissionsBannerProps): JSX.Element {
  const { formatDate } = useFormatters();
  const classes = useRosterStore(state => state.classes);

  function describeOmission({ ref, value }: Omission): string {
    const className = classes.find(({ id }) => id === ref.classId)?.name ?? 'A class';
    const subject = value === 'record' ? "the students' results" : 'some readings';
    return `${className}, ${formatDate(ref.startedAt)}: ${subject}`;
  }

  return (
    <Banner
      icon={TriangleAlert}
      title="Damaged on this device, so left out:"
      message={omissions.map(describeOmission).join('\n')}
    />
  );
}
