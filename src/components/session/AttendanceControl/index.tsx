import type { JSX } from 'react';
import type { Attendance } from '../../../domain/session/attendance';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface AttendanceControlProps {
  attendance: Attendance;
  /** Not called for the current `attendance`. */
  onChange(attendance: Attendance): void;
}

export const ATTENDANCE_LABELS: Record<Attendance, string> = {
  present: 'Present',
  sittingOut: 'Sitting out',
  absent: 'Absent',
};

const OPTIONS = (['present', 'sittingOut', 'absent'] as const).map(value => ({
  value,
  label: ATTENDANCE_LABELS[value],
}));

export function AttendanceControl({ attendance, onChange }: AttendanceControlProps): JSX.Element {
  const { isNarrow } = useBreakpoints();

  return (
    <SegmentedControl
      accessibilityLabel="Attendance"
      options={OPTIONS}
      fillsRow={isNarrow}
      selectedValue={attendance}
      onSelect={value => value !== attendance && onChange(value)}
    />
  );
}
