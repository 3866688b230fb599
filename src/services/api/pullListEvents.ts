import {getRetryDelayMs} from '../../utils/backoff';

const STAFF_SESSION_ENDED_CLOSE_CODE = 4401;

type Subscription = {
  baseUrl: string;
  token: string;
  /** `branchId` is undefined if any branch's list can have changed. */
  onChange: (branchId?: string) => void;
};

/** Keeps a WebSocket open for pull list changes, and returns a function that closes it. */
export function subscribeToPullListEvents({
  baseUrl,
  token,
  onChange,
}: Subscription): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function openSocket(): void {
    // The token is a subprotocol, because URLs appear in proxy logs.
    socket = new WebSocket(
      `${baseUrl.replace(/^http/, 'ws')}/pulllists/events`,
      ['bearer', token],
    );
    socket.onopen = () => {
      failureCount = 0;
      onChange();
    };
    socket.onmessage = event => onChange(JSON.parse(event.data).branchId);
    socket.onclose = event => {
      if (event.code === STAFF_SESSION_ENDED_CLOSE_CODE) {
        // The refetch receives the 401 that opens Sign-in.
        onChange();
        return;
      }
      failureCount += 1;
      retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
