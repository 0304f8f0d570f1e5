import type { AppStateSource } from './appState/AppStateSource';
import type { BackupFiles } from './backup/BackupFiles';
import type { Billing } from './billing/Billing';
import type { BluetoothPermission } from './bluetoothPermission/BluetoothPermission';
import type { DatePicker } from './datePicker/DatePicker';
import type { ExternalDisplay } from './externalDisplay/ExternalDisplay';
import type { ForegroundService } from './foregroundService/ForegroundService';
import type { HeartRateSource } from './heartRate/HeartRateSource';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { Locale } from './locale/Locale';
import type { ReportExporter } from './reportExport/ReportExporter';
import type { SecureRandom } from './secureRandom/SecureRandom';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TonePlayer } from './tones/TonePlayer';

/** Every external dependency of the app. An entry point creates one set of these. */
export interface Services {
  appState: AppStateSource;
  backupFiles: BackupFiles;
  billing: Billing;
  bluetoothPermission: BluetoothPermission;
  DatePicker: DatePicker;
  externalDisplay: ExternalDisplay;
  foregroundService: ForegroundService;
  heartRateSource: HeartRateSource;
  keepAwake: KeepAwake;
  locale: Locale;
  reportExporter: ReportExporter;
  secureRandom: SecureRandom;
  storage: KeyValueStorage;
  tonePlayer: TonePlayer;
}
