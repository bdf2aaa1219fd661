import { adapters } from '../adapters';
import { computeBackoffMs } from '../utils/backoff';

const LOGIN_ENDED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat after 25 s without an event.
const IDLE_TIMEOUT_MS = 40_000;

/** Keeps one WebSocket open until `closeSocket`. `replaceSocket` replaces it without delay. */
export function openRealtimeConnection({ token, onOpen, onEvent, onLoginEnd }) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    // On a dead network the close event can arrive minutes later, or never.
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    closeSocket();
    failureCount += 1;
    restartTimer(replaceSocket, computeBackoffMs(failureCount));
  }

  function handleOpen() {
    failureCount = 0;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    onOpen();
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    onEvent(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code === LOGIN_ENDED_CLOSE_CODE) {
      closeSocket();
      onLoginEnd();
    } else {
      scheduleReconnect();
    }
  }

  function replaceSocket() {
    closeSocket();
    socket = adapters.openSocket(`${adapters.apiUrl.replace(/^http/, 'ws')}/ws`, token);
    Object.assign(socket, { onopen: handleOpen, onmessage: handleMessage, onclose: handleClose });
    restartTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
  }

  replaceSocket();
  return { replaceSocket, closeSocket };
}
