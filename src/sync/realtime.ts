import type { ApiSchemas } from '../api/apiTypes';
import { calculateRetryDelayMs } from './backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;

interface RealtimeOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  /** Called when a sync is due: after connecting, on changes, and when the session ends. */
  onSyncDue: () => void;
}

/** Keeps a WebSocket open, reconnecting with backoff. Returns a function that closes it. */
export function connectRealtime({
  apiUrl,
  getToken,
  onSyncDue,
}: RealtimeOptions): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`);
    socket.onopen = () => {
      const message: ApiSchemas['RealtimeAuthentication'] = { token: getToken() ?? '' };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = () => {
      failureCount = 0;
      onSyncDue();
    };
    socket.onclose = ({ code }) => {
      retryTimer = setTimeout(openSocket, calculateRetryDelayMs(++failureCount));
      // The sync's 401 tells an expired session from a deleted account.
      if (code === SESSION_ENDED_CLOSE_CODE) onSyncDue();
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
