import { useEffect, useState } from 'react';
import { useServerClockStore } from '../stores/serverClockStore';

/** Returns the server's time and re-renders every `intervalMs`. Use it in a leaf component. */
export function useServerTimeMs(intervalMs = 1_000) {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTimeMs + offsetMs;
}
