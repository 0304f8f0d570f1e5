import { FakeBilling } from '../../dev/FakeBilling';
import type { KeepAwake } from '../../src/services/keepAwake/KeepAwake';
import type { Services } from '../../src/services/Services';
import type { Tone, TonePlayer } from '../../src/services/tones/TonePlayer';
import { FakeBackupFiles } from './backup/FakeBackupFiles';
import { FakeAppState } from './bluetooth/FakeAppState';
import { FakeBluetoothPermission } from './FakeBluetoothPermission';
import { FakeExternalDisplay } from './FakeExternalDisplay';
import { FakeForegroundService } from './FakeForegroundService';
import { FakeHeartRateSource } from './FakeHeartRateSource';
import { FakeReportExporter } from './FakeReportExporter';
import { MemoryStorage } from './MemoryStorage';

export interface FakeServices extends Services {
  appState: FakeAppState;
  backupFiles: FakeBackupFiles;
  billing: FakeBilling;
  bluetoothPermission: FakeBluetoothPermission;
  externalDisplay: FakeExternalDisplay;
  foregroundService: FakeForegroundService;
  heartRateSource: FakeHeartRateSource;
  keepAwake: KeepAwake & { isEnabled: boolean };
  reportExporter: FakeReportExporter;
  storage: MemoryStorage;
  tonePlayer: TonePlayer & { playedTones: Tone[] };
}

export function createFakeServices(storage = new MemoryStorage()): FakeServices {
  return {
    appState: new FakeAppState(),
    backupFiles: new FakeBackupFiles(),
    billing: new FakeBilling(),
    bluetoothPermission: new FakeBluetoothPermission(),
    DatePicker: () => null,
    externalDisplay: new FakeExternalDisplay(),
    foregroundService: new FakeForegroundService(),
    heartRateSource: new FakeHeartRateSource(),
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    locale: { countryCode: 'GB', decimalSeparator: '.', uses24HourClock: true },
    reportExporter: new FakeReportExporter(),
    secureRandom: { getRandomBytes: count => new Uint8Array(count).map((_, index) => index) },
    storage,
    tonePlayer: {
      playedTones: [],
      playTone(tone) {
        this.playedTones.push(tone);
      },
    },
  };
}
