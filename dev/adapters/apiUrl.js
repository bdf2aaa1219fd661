const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

/** The dev API runs on the machine that serves the bundle. */
export function buildApiUrl(bundleHost) {
  return `http://${bundleHost}:${API_PORT}`;
}
