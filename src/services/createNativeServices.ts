import { AppState } from 'react-native';
import { createNativeBackupFiles } from './backup/createNativeBackupFiles';
import { createNativeBilling } from './billing/createNativeBilling';
import { createNativeBluetoothPermission } from './bluetoothPermission/createNativeBluetoothPermission';
import { createNativeDatePicker } from './datePicker/createNativeDatePicker';
import { createNativeExternalDisplay } from './externalDisplay/createNativeExternalDisplay';
import { createNativeForegroundService } from './foregroundService/createNativeForegroundService';
import { createNativeHeartRateSource } from './heartRate/createNativeHeartRateSource';
import { createNativeKeepAwake } from './keepAwake/createNativeKeepAwake';
import { createNativeLocale } from './locale/createNativeLocale';
import { createNativeReportExporter } from './reportExport/createNativeReportExporter';
import { createNativeSecureRandom } from './secureRandom/createNativeSecureRandom';
import type { Services } from './Services';
import { createNativeStorage } from './storage/createNativeStorage';
import { createNativeTonePlayer } from './tones/createNativeTonePlayer';

export function createNativeServices(): Services {
  return {
    appState: AppState,
    backupFiles: createNativeBackupFiles(),
    billing: createNativeBilling(),
    bluetoothPermission: createNativeBluetoothPermission(),
    DatePicker: createNativeDatePicker(),
    externalDisplay: createNativeExternalDisplay(),
    foregroundService: createNativeForegroundService(),
    heartRateSource: createNativeHeartRateSource(),
    keepAwake: createNativeKeepAwake(),
    locale: createNativeLocale(),
    reportExporter: createNativeReportExporter(),
    secureRandom: createNativeSecureRandom(),
    storage: createNativeStorage(),
    tonePlayer: createNativeTonePlayer(),
  };
}
