import { onlineManager } from '@tanstack/react-query';

import { fakeServer } from '../../test/fakeServer';
import { i18n } from '../i18n';
import { getSessionToken, startSession } from '../stores/sessionStore';
import { readAppLog } from '../utils/appLog';
import { httpClient } from './client';
import { getErrorMessage } from './errors';
import { getCurrentUser } from './generated';

describe('a request', () => {
  it('carries the session token', async () => {
    fakeServer.stubResponse('GET /me');
    startSession('token-1');

    await getCurrentUser();

    expect(fakeServer.getRequests('GET /me')).toMatchObject([
      { headers: { Authorization: 'Bearer token-1' } },
    ]);
  });

  it('carries the interface language', async () => {
    fakeServer.stubResponse('GET /me');
    await i18n.changeLanguage('de');

    await getCurrentUser();

    expect(fakeServer.getRequests('GET /me')).toMatchObject([
      { headers: { 'Accept-Language': 'de' } },
    ]);
  });

  it('is logged without its query string when it fails', async () => {
    await expect(httpClient.get('/chats?search=Sofia')).rejects.toThrow();

    expect(readAppLog()).toMatch(/get \/chats: Request failed with status 404 and code not_found$/);
  });
});

describe('a 401 response', () => {
  beforeEach(() => fakeServer.stubError('GET /me', 401));

  it('ends the session', async () => {
    startSession('token-1');

    await expect(getCurrentUser()).rejects.toThrow();

    expect(getSessionToken()).toBeNull();
  });

  it('keeps a session that started after the request', async () => {
    startSession('token-1');

    // Axios calls transformRequest after the headers are set and before the request is sent.
    const request = httpClient.get('/me', { transformRequest: () => startSession('token-2') });
    await expect(request).rejects.toThrow();

    expect(getSessionToken()).toBe('token-2');
  });
});

describe('the message for a failed request', () => {
  it("is the server's own for a refusal", async () => {
    fakeServer.stubError('GET /me', 403, {
      code: 'forbidden',
      message: 'Only an owner can do this.',
    });

    expect(await getCurrentUser().catch(getErrorMessage)).toBe('Only an owner can do this.');
  });

  it('is generic for a response without an error body', async () => {
    fakeServer.stubError('GET /me', 502);

    expect(await getCurrentUser().catch(getErrorMessage)).toMatch(/went wrong on our side/);
  });

  it('names a timeout', async () => {
    fakeServer.stubTimeout('GET /me');

    expect(await getCurrentUser().catch(getErrorMessage)).toMatch(/taking too long/);
  });

  it('names the missing connection while offline', async () => {
    onlineManager.setOnline(false);

    expect(await getCurrentUser().catch(getErrorMessage)).toMatch(/offline/);
  });
});
