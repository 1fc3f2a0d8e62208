import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createCurrentUser, fakeServer, renderApp, TEST_SESSION_TOKEN } from '../test';
import { SESSION_ENDED_CLOSE_CODE } from './api/eventConnection';
import { CURRENT_USER_QUERY_KEY, queryClient } from './api/queryClient';
import { updatePreferences } from './stores/preferencesStore';
import { endSession, startSession } from './stores/sessionStore';

async function getDrawerItemTestIds(): Promise<unknown[]> {
  await userEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
  // Reanimated, which clears the open drawer's aria-hidden, does not run under Jest.
  return screen
    .getAllByTestId(/^drawer-/, { includeHiddenElements: true })
    .map((item): unknown => item.props.testID);
}

describe('the session', () => {
  it('is restored from the stored token', async () => {
    await renderApp();

    expect(await screen.findByTestId('tab-Chats')).toBeOnTheScreen();
  });

  it('has its token stored when it starts', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    act(() => startSession(TEST_SESSION_TOKEN));
    await screen.findByTestId('tab-Chats');

    expect(await services.tokenStorage.readToken()).toBe(TEST_SESSION_TOKEN);
  });

  it('has its token deleted when the server ends it', async () => {
    const { services, getLatestSocket } = await renderApp();

    act(() => getLatestSocket().listeners.onClose(SESSION_ENDED_CLOSE_CODE));
    await screen.findByRole('button', { name: 'Sign in' });

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('leaves no cached data when it ends', async () => {
    const { getLatestSocket } = await renderApp();

    act(() => getLatestSocket().listeners.onClose(SESSION_ENDED_CLOSE_CODE));
    await screen.findByRole('button', { name: 'Sign in' });

    expect(queryClient.getQueryData(CURRENT_USER_QUERY_KEY)).toBeUndefined();
  });

  it('is revoked after Sign out on the error screen', async () => {
    await renderApp({ isSignedIn: false });
    fakeServer.stubTimeout('GET /me');
    act(() => startSession(TEST_SESSION_TOKEN));

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    await waitFor(() => expect(fakeServer.getRequests('POST /auth/signout')).toHaveLength(1));
  });

  it('opens after Retry when loading the current user timed out', async () => {
    await renderApp({ isSignedIn: false });
    fakeServer.stubTimeout('GET /me');
    act(() => startSession(TEST_SESSION_TOKEN));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    fakeServer.stubResponse('GET /me', createCurrentUser());
    await userEvent.press(retryButton);

    expect(await screen.findByTestId('tab-Chats')).toBeOnTheScreen();
  });
});

describe('the event socket', () => {
  it('refetches server data when it connects', async () => {
    const { getLatestSocket } = await renderApp();

    act(() => getLatestSocket().listeners.onOpen());

    await waitFor(() => expect(fakeServer.getRequests('GET /me')).toHaveLength(2));
  });

  it('refetches the current user when the business changes', async () => {
    const { emitServerEvent } = await renderApp();

    emitServerEvent({ type: 'resource.changed', resource: 'business' });

    await waitFor(() => expect(fakeServer.getRequests('GET /me')).toHaveLength(2));
  });

  it('closes while the app is in the background', async () => {
    const { getLatestSocket } = await renderApp();

    act(() => focusManager.setFocused(false));

    await waitFor(() => expect(getLatestSocket().isClosed).toBe(true));
  });
});

describe('navigation', () => {
  it('lists every drawer destination for an owner', async () => {
    await renderApp();

    expect(await getDrawerItemTestIds()).toEqual([
      'drawer-FollowUps',
      'drawer-Integrations',
      'drawer-Team',
      'drawer-Settings',
      'drawer-ReportIssue',
    ]);
  });

  it('lists no owner-only drawer destination for staff', async () => {
    await renderApp({ currentUser: createCurrentUser({ role: 'staff' }) });

    expect(await getDrawerItemTestIds()).toEqual(['drawer-Settings', 'drawer-ReportIssue']);
  });

  it('opens a deep link at cold start', async () => {
    await renderApp({ path: 'follow-ups' });

    expect(await screen.findByRole('header', { name: 'Follow-ups' })).toBeOnTheScreen();
  });

  it('opens a deep link after the sign-in that it needed', async () => {
    await renderApp({ path: 'follow-ups', isSignedIn: false });

    act(() => startSession(TEST_SESSION_TOKEN));

    expect(await screen.findByRole('header', { name: 'Follow-ups' })).toBeOnTheScreen();
  });

  it('does not open a deep link again in the next session', async () => {
    await renderApp({ path: 'follow-ups' });
    act(() => endSession());
    await screen.findByRole('button', { name: 'Sign in' });

    act(() => startSession(TEST_SESSION_TOKEN));
    await screen.findByTestId('tab-Chats', { includeHiddenElements: true });

    expect(screen.queryByRole('header', { name: 'Follow-ups' })).not.toBeOnTheScreen();
  });

  it('opens Chats when staff follow a link to an owner-only screen', async () => {
    await renderApp({ path: 'follow-ups', currentUser: createCurrentUser({ role: 'staff' }) });

    expect(await screen.findByTestId('tab-Chats')).toBeOnTheScreen();
  });
});

describe('a language change', () => {
  it('translates the interface', async () => {
    await renderApp();

    act(() => updatePreferences({ language: 'de' }));

    expect(await screen.findByText('Assistent')).toBeOnTheScreen();
  });

  it('is saved on the server', async () => {
    await renderApp();

    act(() => updatePreferences({ language: 'de' }));

    await waitFor(() =>
      expect(fakeServer.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'de' } }]),
    );
  });
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderAppWithMalformedUser(): ReturnType<typeof renderApp> {
    const app = await renderApp({ isSignedIn: false });
    fakeServer.stubResponse('GET /me', { ...createCurrentUser(), business: null });
    act(() => startSession(TEST_SESSION_TOKEN));
    return app;
  }

  it('shows the error screen', async () => {
    await renderAppWithMalformedUser();

    expect(await screen.findByText('Foyer couldn’t open this')).toBeOnTheScreen();
  });

  it('is sent to the crash reporter', async () => {
    const { services } = await renderAppWithMalformedUser();

    await waitFor(() =>
      expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError)),
    );
  });
});
