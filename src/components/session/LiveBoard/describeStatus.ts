import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import UserX from 'lucide-react-native/icons/user-x';
import type { StudentStatus } from '../../../domain/session/studentStatus';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import type { TargetProgress } from '../../../hooks/useParticipant';
import { formatShortTimer } from './formatShortTimer';

export interface StatusDescription {
  headline: string;
  detail: string;
  /** A tile has room for one line, and shows this instead of `detail`. */
  warning?: string;
  /** Shown in the ring when the status has no bpm. */
  icon?: LucideIcon;
}

const UNRATED_DESCRIPTION = { headline: 'Tap to rate', detail: 'Observed', icon: Pointer };

/** `strapTitle` is undefined for a student without a strap. */
export function describeStatus(
  status: StudentStatus,
  zoneNames: ZoneValues<string>,
  strapTitle: string | undefined,
): StatusDescription {
  switch (status.kind) {
    case 'fresh':
      return { headline: getZoneValue(zoneNames, status.zone), detail: 'Live' };
    case 'waiting':
    case 'stale':
      return {
        headline: getZoneValue(zoneNames, status.zone),
        detail: `${status.ageSeconds}s ago`,
      };
    case 'held':
      return {
        headline: getZoneValue(zoneNames, status.zone),
        detail: `${formatShortTimer(status.remainingSeconds)} left`,
        warning: status.isStrapLost && strapTitle !== undefined ? 'No signal' : undefined,
        icon: Eye,
      };
    case 'lost':
      return strapTitle === undefined
        ? UNRATED_DESCRIPTION
        : { headline: 'No signal', detail: strapTitle, icon: BluetoothOff };
    case 'absent':
      return { headline: 'Absent', detail: 'Not counted', icon: UserX };
    case 'sittingOut':
      return { headline: 'Sitting out', detail: 'Minutes kept', icon: Armchair };
    case 'unknown':
      return strapTitle === undefined
        ? UNRATED_DESCRIPTION
        : { headline: 'Waiting for strap', detail: strapTitle, icon: BluetoothSearching };
  }
}

/** "16 of 20 min" */
export function formatTargetProgress({ mvpaMinutes, targetMinutes }: TargetProgress): string {
  return `${mvpaMinutes} of ${targetMinutes} min`;
}

/** "150 bpm, Push, Live" */
export function formatStatus({ bpm }: StudentStatus, description: StatusDescription): string {
  const text = [description.headline, description.detail, description.warning]
    .filter(Boolean)
    .join(', ');
  return bpm === undefined ? text : `${bpm} bpm, ${text}`;
}
