import {
  createSocketClient,
  HEARTBEAT_INTERVAL_MS,
  INITIAL_RECONNECT_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
} from '~services/socketClient';

let sockets;
let socketClient;
let listener;

class FakeWebSocket {
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }

  close() {
    this.isClosed = true;
  }
}

const receiveMessage = message => sockets.at(-1).onmessage({data: JSON.stringify(message)});

const completeHandshake = () => {
  sockets.at(-1).onopen();
  receiveMessage({type: 'ready'});
};

const closeFromServer = (code = 1006) => sockets.at(-1).onclose({code});

const measureReconnectDelayMs = () => {
  const closeTime = Date.now();
  closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  global.WebSocket = FakeWebSocket;
  sockets = [];
  listener = jest.fn();
  socketClient = createSocketClient('https://api.hirfa.test');
  socketClient.subscribe(listener);
  socketClient.connect('session-token');
});

afterEach(() => {
  Math.random.mockRestore();
});

test('sends the token as the first message and not in the URL', () => {
  completeHandshake();

  expect(sockets).toMatchObject([
    {url: 'wss://api.hirfa.test/ws', sentMessages: [{token: 'session-token'}]},
  ]);
});

test('passes every message except pong to its listeners', () => {
  completeHandshake();

  receiveMessage({type: 'pong'});
  receiveMessage({type: 'quote.created'});

  expect(listener.mock.calls).toEqual([[{type: 'ready'}], [{type: 'quote.created'}]]);
});

test('connect replaces the current connection', () => {
  socketClient.connect('other-token');

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

describe('heartbeat', () => {
  beforeEach(completeHandshake);

  test('keeps a connection that responds to each ping', () => {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    receiveMessage({type: 'pong'});
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(sockets[0].sentMessages.slice(1)).toEqual([{type: 'ping'}, {type: 'ping'}]);
    expect(sockets[0].isClosed).toBe(false);
  });

  test('replaces a connection that does not respond to a ping', () => {
    jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + INITIAL_RECONNECT_DELAY_MS);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });
});

describe('reconnection', () => {
  test('authenticates with the same token', () => {
    measureReconnectDelayMs();

    completeHandshake();

    expect(sockets[1].sentMessages).toEqual([{token: 'session-token'}]);
  });

  test('doubles its delay up to the maximum', () => {
    const delays = Array.from({length: 7}, measureReconnectDelayMs);

    expect(delays).toEqual([
      1000,
      2000,
      4000,
      8000,
      16_000,
      MAX_RECONNECT_DELAY_MS,
      MAX_RECONNECT_DELAY_MS,
    ]);
  });

  test.each([
    [0, 500],
    [0.5, 750],
  ])('has jitter: a random value of %p gives %i ms', (randomValue, expected) => {
    Math.random.mockReturnValue(randomValue);

    expect(measureReconnectDelayMs()).toBe(expected);
  });

  test('resets its delay after a successful handshake', () => {
    measureReconnectDelayMs();
    measureReconnectDelayMs();

    completeHandshake();

    expect(measureReconnectDelayMs()).toBe(INITIAL_RECONNECT_DELAY_MS);
  });

  test('replaces a connection that never opens', () => {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + INITIAL_RECONNECT_DELAY_MS);

    expect(sockets).toHaveLength(2);
  });

  test('is cancelled by disconnect', () => {
    closeFromServer();

    socketClient.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not follow close code 4401, which is reported as unauthorized', () => {
    closeFromServer(4401);

    expect(listener).toHaveBeenCalledWith({type: 'unauthorized'});
    expect(jest.getTimerCount()).toBe(0);
  });
});
