import { createServer, type RequestListener } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnPort } from '../http/listen.ts';
import {
  createPublicHttpClient,
  isHostListed,
  isPublicAddress,
  PrivateAddressError,
} from './public-http-client.ts';

interface LoopbackServer {
  port: number;
  connectionCount: number;
}

async function startLoopbackServer(
  listener: RequestListener = (_request, response) => response.end('ok'),
): Promise<LoopbackServer> {
  const server = createServer(listener);
  const port = await listenOnPort(server, 0, '127.0.0.1');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const state = { port, connectionCount: 0 };
  server.on('connection', () => (state.connectionCount += 1));
  return state;
}

describe('isPublicAddress', () => {
  it.each(['8.8.8.8', '172.32.0.1', '2606:4700:4700::1111', '::ffff:8.8.8.8'])(
    'accepts %s',
    (address) => {
      expect(isPublicAddress(address)).toBe(true);
    },
  );

  it.each([
    ['unspecified', '0.0.0.0'],
    ['loopback', '127.8.9.10'],
    ['private', '10.0.0.5'],
    ['private', '172.31.255.255'],
    ['private', '192.168.1.1'],
    ['link-local', '169.254.10.20'],
    ['carrier-grade NAT', '100.64.0.1'],
    ['multicast', '224.0.0.1'],
    ['broadcast', '255.255.255.255'],
    ['unspecified', '::'],
    ['loopback', '::1'],
    ['unique local', 'fd12:3456::1'],
    ['link-local', 'fe80::1'],
    ['IPv4-mapped', '::ffff:7f00:1'],
    ['IPv4-compatible', '::7f00:1'],
    ['NAT64', '64:ff9b::a00:1'],
    ['6to4', '2002:a00:1::1'],
  ])('refuses the %s address %s', (_range, address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('isHostListed', () => {
  it.each([
    ['CRM.internal', 'crm.internal', '8080'],
    ['crm.internal:443', 'crm.internal', ''],
    ['[fd00::5]:8080', 'fd00::5', '8080'],
  ])('matches the entry %s', (listedHost, hostname, port) => {
    expect(isHostListed([listedHost], { hostname, port, protocol: 'https:' })).toBe(true);
  });
});

describe('createPublicHttpClient', () => {
  it.each([
    ['an IP literal', '127.0.0.1'],
    ['a decimal IP literal', '2130706433'],
    ['an IPv4-mapped literal', '[::ffff:127.0.0.1]'],
    ['a DNS answer', 'localhost'],
  ])('opens no connection to a loopback address given as %s', async (_form, host) => {
    const server = await startLoopbackServer();

    const response = createPublicHttpClient([]).sendRequest(`http://${host}:${server.port}`);

    await expect(response).rejects.toThrow(PrivateAddressError);
    expect(server.connectionCount).toBe(0);
  });

  it('reaches a private host that the operator lists', async () => {
    const server = await startLoopbackServer();

    const response = await createPublicHttpClient(['127.0.0.1']).sendRequest(
      `http://127.0.0.1:${server.port}`,
    );

    expect(await response.body.text()).toBe('ok');
  });

  it('allows only the listed port of a host that is listed with one', async () => {
    const listedServer = await startLoopbackServer();
    const otherServer = await startLoopbackServer();
    const client = createPublicHttpClient([`127.0.0.1:${listedServer.port}`]);

    const response = await client.sendRequest(`http://127.0.0.1:${listedServer.port}`);

    expect(await response.body.text()).toBe('ok');
    await expect(client.sendRequest(`http://127.0.0.1:${otherServer.port}`)).rejects.toThrow(
      PrivateAddressError,
    );
  });

  it('does not follow a redirect to a private address', async () => {
    const targetServer = await startLoopbackServer();
    const redirectServer = await startLoopbackServer((_request, response) => {
      response.writeHead(302, { location: `http://127.0.0.1:${targetServer.port}` }).end();
    });
    const client = createPublicHttpClient([`127.0.0.1:${redirectServer.port}`]);

    const response = await client.sendRequest(`http://127.0.0.1:${redirectServer.port}`);
    await response.body.dump();

    expect(response.statusCode).toBe(302);
    expect(targetServer.connectionCount).toBe(0);
  });

  it('stops reading a response above the size limit', async () => {
    const server = await startLoopbackServer((_request, response) =>
      response.end(Buffer.alloc(9 * 1024 * 1024)),
    );

    const response = await createPublicHttpClient(['127.0.0.1']).sendRequest(
      `http://127.0.0.1:${server.port}`,
    );

    await expect(response.body.text()).rejects.toMatchObject({
      code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE',
    });
  });
});
