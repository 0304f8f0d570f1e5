import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Flame from 'lucide-react-native/icons/flame';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { AlertType } from '../../../domain/session/alert';

export const ALERT_ICONS: Record<AlertType, LucideIcon> = {
  sustainedMax: Flame,
  signalLost: BluetoothOff,
  lowEffort: TrendingDown,
};
