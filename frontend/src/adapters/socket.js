export function openSocket(url, token) {
  return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
