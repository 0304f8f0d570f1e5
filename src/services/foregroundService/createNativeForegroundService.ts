import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { requestNotifications, RESULTS } from 'react-native-permissions';
import { LIGHT_COLORS } from '../../theme/colors';
import { TaskQueue } from '../../utils/TaskQueue';
import { SECOND_MS } from '../../utils/time';
import type { ForegroundService } from './ForegroundService';

const START_TIMEOUT_MS = 10 * SECOND_MS;

/** The lock screen shows the notification, so it names no class or student. */
const SERVICE_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'session',
  taskTitle: 'Lesson running',
  taskDesc: 'Rallybeat is reading heart-rate straps.',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: LIGHT_COLORS.panel,
  foregroundServiceType: ['connectedDevice'],
};

/**
 * Resolves once the headless task runs. `start` resolves earlier, and Android crashes an app that
 * stops its service before that has entered the foreground.
 */
function startHeadlessTask(): Promise<void> {
  return new Promise((resolve, reject) => {
    function runTask(): Promise<void> {
      resolve();
      // Timers run for as long as the task does, and `stop` ends it.
      return new Promise(() => {});
    }
    BackgroundActions.start(runTask, SERVICE_OPTIONS).catch(reject);
  });
}

/** Android drops a notification that was posted before the permission was granted. */
async function showNotification(): Promise<void> {
  const { status } = await requestNotifications();
  if (status === RESULTS.GRANTED && BackgroundActions.isRunning()) {
    await BackgroundActions.updateNotification({});
  }
}

export function createNativeForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    // On iOS, Bluetooth events wake the app through the `bluetooth-central` background mode.
    return { async startService() {}, async stopService() {} };
  }
  const queue = new TaskQueue();
  return {
    async startService() {
      await queue.runTask(() => pTimeout(startHeadlessTask(), { milliseconds: START_TIMEOUT_MS }));
      // The service does not need the permission, so it does not wait for the prompt.
      await showNotification();
    },
    stopService: () => queue.runTask(() => BackgroundActions.stop()),
  };
}
