import { adapters } from '@pannio/frontend/src/adapters';
import { reportPosition } from '@pannio/frontend/src/stores/positionSharingStore';

const UPDATE_INTERVAL_MS = 1_000;

let activeWatch = null;

/** For the browser and Expo Go, which report positions only while the app is in the foreground. */
export const backgroundLocation = {
  async startUpdates() {
    if (activeWatch) return;
    let latestPosition = null;
    const stopWatch = await adapters.location.watchPosition((position) => {
      latestPosition = position;
    });
    // A browser reports only movements, where a phone also repeats an unchanged position.
    const timer = setInterval(() => {
      if (latestPosition) reportPosition({ ...latestPosition, timestampMs: Date.now() });
    }, UPDATE_INTERVAL_MS);
    activeWatch = { stopWatch, timer };
  },

  async stopUpdates() {
    if (!activeWatch) return;
    activeWatch.stopWatch();
    clearInterval(activeWatch.timer);
    activeWatch = null;
  },
};
