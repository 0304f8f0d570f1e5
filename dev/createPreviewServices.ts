import { AppState } from 'react-native';
import type { Services } from '../src/services/Services';
import { MemoryBackupFiles } from '../test/fakes/backup/MemoryBackupFiles';
import { zipCodec } from '../test/fakes/backup/zipCodec';
import { FakeBluetoothPermission } from '../test/fakes/FakeBluetoothPermission';
import type { FakeExternalDisplay } from '../test/fakes/FakeExternalDisplay';
import { FakeForegroundService } from '../test/fakes/FakeForegroundService';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileDialogs } from './browserFileDialogs';
import { browserReportExporter } from './browserReportExporter';
import { browserStorage } from './browserStorage';
import { browserTonePlayer } from './browserTonePlayer';
import { FakeBilling } from './FakeBilling';
import { PREVIEW_LOCALES } from './previewLocales';
import { usePreviewStore, type PreviewState } from './previewStore';
import { PreviewHeartRateSource } from './radio/PreviewHeartRateSource';

/** Stand-ins that follow the control bar. */
export function createPreviewServices(externalDisplay: FakeExternalDisplay): Services {
  const billing = new FakeBilling(() => usePreviewStore.setState({ isSubscribed: true }));
  const bluetoothPermission = new FakeBluetoothPermission();

  function applyState(state: PreviewState): void {
    billing.outcome = state.billingOutcome;
    billing.isSubscribed = state.isSubscribed;
    bluetoothPermission.isDenied = state.isPermissionDenied;
    externalDisplay.setConnected(state.hasProjector);
  }

  applyState(usePreviewStore.getState());
  usePreviewStore.subscribe((state, previous) => {
    applyState(state);
    // A tablet's user changes these outside the app, which then becomes active again.
    if (
      state.isPermissionDenied !== previous.isPermissionDenied ||
      state.isSubscribed !== previous.isSubscribed
    ) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    appState: AppState,
    backupFiles: new MemoryBackupFiles(zipCodec, browserFileDialogs),
    billing,
    bluetoothPermission,
    DatePicker: BrowserDatePicker,
    externalDisplay,
    foregroundService: new FakeForegroundService(),
    heartRateSource: new PreviewHeartRateSource(),
    // The preview has no reason to keep a developer's screen on.
    keepAwake: { setEnabled() {} },
    locale: PREVIEW_LOCALES[usePreviewStore.getState().countryCode],
    reportExporter: browserReportExporter,
    secureRandom: { getRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)) },
    storage: browserStorage,
    tonePlayer: browserTonePlayer,
  };
}
