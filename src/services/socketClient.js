export const HEARTBEAT_INTERVAL_MS = 20_000;
export const INITIAL_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Exponential backoff with jitter: between half and all of the delay for `attemptCount`. */
const getReconnectDelayMs = attemptCount => {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
};

/**
 * Creates the app's one WebSocket connection. Listeners receive each server message, and
 * `{type: 'unauthorized'}` when the server rejects the token.
 *
 * @param {string} apiUrl
 * @returns {import('~context/platformTypes').SocketClient}
 */
export const createSocketClient = apiUrl => {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  const listeners = new Set();
  let socket = null;
  let heartbeatTimer = null;
  let reconnectTimer = null;
  let attemptCount = 0;

  const emitMessage = message => listeners.forEach(listener => listener(message));

  const closeSocket = () => {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  };

  const scheduleReconnect = token => {
    closeSocket();
    reconnectTimer = setTimeout(() => openSocket(token), getReconnectDelayMs(attemptCount));
    attemptCount += 1;
  };

  const openSocket = token => {
    let hasReceivedMessage = false;
    socket = new WebSocket(socketUrl);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = event => {
      const message = JSON.parse(event.data);
      hasReceivedMessage = true;
      attemptCount = 0;
      if (message.type !== 'pong') {
        emitMessage(message);
      }
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        closeSocket();
        emitMessage({type: 'unauthorized'});
      } else {
        scheduleReconnect(token);
      }
    };

    // A mobile network can drop a connection without closing it. An interval in which no message
    // arrives therefore triggers a reconnection.
    heartbeatTimer = setInterval(() => {
      if (hasReceivedMessage) {
        hasReceivedMessage = false;
        socket.send(JSON.stringify({type: 'ping'}));
      } else {
        scheduleReconnect(token);
      }
    }, HEARTBEAT_INTERVAL_MS);
  };

  return {
    connect: token => {
      closeSocket();
      attemptCount = 0;
      openSocket(token);
    },
    disconnect: closeSocket,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
