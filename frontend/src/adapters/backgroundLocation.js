import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { translateKey } from '../i18n';
import { PING_INTERVAL_MS, reportPosition } from '../stores/positionSharingStore';
import { colors } from '../theme/tokens';
import { parsePosition } from './location';

const TASK_NAME = 'pannio.positionSharing';

// At module level, because the system can start the app for this task without rendering anything.
TaskManager.defineTask(TASK_NAME, async ({ data }) => {
  // A run that reports an error, such as a lost GPS signal, has no locations.
  const location = data?.locations?.at(-1);
  if (!location) return;
  await reportPosition({ ...parsePosition(location), timestampMs: location.timestamp });
});

/**
 * Passes positions to `reportPosition`, also while the phone is locked or another app is open.
 * Started in the foreground, it needs only the while-in-use permission on both platforms.
 */
export const backgroundLocation = {
  startUpdates: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // Android only. At half the ping interval, one dropped update delays a ping by 5 s at most.
      timeInterval: PING_INTERVAL_MS / 2,
      // With the defaults of these two, a van in a traffic jam stops reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: translateKey('workshopJobs.sharing.active'),
        notificationBody: translateKey('workshopJobs.sharing.scope'),
        notificationColor: colors.primary,
      },
    }),

  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
