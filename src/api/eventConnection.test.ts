import { createFakeSockets } from '../../test/fakeSockets';
import { REQUEST_TIMEOUT_MS } from './client';
import {
  HEARTBEAT_TIMEOUT_MS,
  INITIAL_RECONNECT_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
  openEventConnection,
  SESSION_ENDED_CLOSE_CODE,
} from './eventConnection';

const ABNORMAL_CLOSE_CODE = 1006;

function createConnection() {
  const fakeSockets = createFakeSockets();
  const callbacks = { onConnect: jest.fn(), onMessage: jest.fn(), onSessionEnd: jest.fn() };
  const closeConnection = openEventConnection({
    serverUrl: 'https://foyer.test',
    token: 'token-1',
    openSocket: fakeSockets.openSocket,
    ...callbacks,
  });
  return { ...fakeSockets, ...callbacks, closeConnection };
}

function measureReconnectDelayMs(connection: ReturnType<typeof createConnection>): number {
  const closedAt = Date.now();
  connection.getLatestSocket().listeners.onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

it('connects to /events with the session token', () => {
  const { sockets } = createConnection();

  expect(sockets).toMatchObject([{ url: 'wss://foyer.test/events', token: 'token-1' }]);
});

it('doubles the reconnect delay up to the maximum', () => {
  const connection = createConnection();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(connection));

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay after a successful handshake', () => {
  const connection = createConnection();
  measureReconnectDelayMs(connection);

  connection.getLatestSocket().listeners.onOpen();

  expect(measureReconnectDelayMs(connection)).toBe(INITIAL_RECONNECT_DELAY_MS);
});

it('replaces a socket whose handshake times out', () => {
  const { sockets } = createConnection();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('replaces a socket that receives no heartbeat', () => {
  const { sockets, getLatestSocket } = createConnection();
  getLatestSocket().listeners.onOpen();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('keeps a socket that receives heartbeats', () => {
  const { sockets, getLatestSocket } = createConnection();
  getLatestSocket().listeners.onOpen();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  getLatestSocket().listeners.onMessage('{"type":"heartbeat"}');
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(sockets).toMatchObject([{ isClosed: false }]);
});

it('does not reconnect after the session has ended', () => {
  const { sockets, getLatestSocket } = createConnection();

  getLatestSocket().listeners.onClose(SESSION_ENDED_CLOSE_CODE);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it('cancels a pending reconnect when the connection is closed', () => {
  const { sockets, getLatestSocket, closeConnection } = createConnection();
  getLatestSocket().listeners.onClose(ABNORMAL_CLOSE_CODE);

  closeConnection();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
