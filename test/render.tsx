import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';

import type { CurrentUser, ServerEvent } from '../src/api/generated';
import { App } from '../src/App';
import { AppProviders } from '../src/components/app/AppProviders';
import { SessionEffects } from '../src/components/app/SessionEffects';
import { OverlayProvider } from '../src/components/ui';
import { CurrentUserContext } from '../src/hooks/useCurrentUser';
import { Stack } from '../src/navigation/stack';
import type { Services } from '../src/services/services';
import { startSession } from '../src/stores/sessionStore';
import { createCurrentUser } from './currentUser';
import { fakeServer } from './fakeServer';
import { createFakeSockets, type FakeSocket } from './fakeSockets';
import { createTestServices } from './testServices';

export const TEST_SESSION_TOKEN = 'test-session-token';

interface RenderOptions {
  /** Defaults to an owner who has finished onboarding. */
  currentUser?: CurrentUser;
  services?: Partial<Services>;
}

interface RenderAppOptions extends RenderOptions {
  /** The path of the deep link that launches the app, such as `chats/chat-1`. */
  path?: string;
  isSignedIn?: boolean;
}

export interface RenderedApp {
  services: Services;
  getLatestSocket: () => FakeSocket;
  emitServerEvent: (event: ServerEvent) => void;
}

function createRenderedApp(serviceOverrides: Partial<Services> = {}): RenderedApp {
  const { openSocket, getLatestSocket } = createFakeSockets();
  return {
    services: { ...createTestServices(), openSocket, ...serviceOverrides },
    getLatestSocket,
    emitServerEvent(event) {
      act(() => getLatestSocket().listeners.onMessage(JSON.stringify(event)));
    },
  };
}

function setLinkingUrl(url: string | null): void {
  jest.mocked(getLinkingURL).mockReturnValue(url);
}

/** Launches the whole app. `GET /me` answers with `currentUser`, also after a later sign-in. */
export async function renderApp({
  currentUser = createCurrentUser(),
  isSignedIn = true,
  path,
  services,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = createRenderedApp(services);
  fakeServer.stubResponse('GET /me', currentUser);
  setLinkingUrl(path ? `foyer://${path}` : null);
  jest.mocked(clearInitialURL).mockImplementation(() => setLinkingUrl(null));
  if (isSignedIn) {
    await app.services.tokenStorage.writeToken(TEST_SESSION_TOKEN);
  }

  await renderAsync(<App services={app.services} />);
  if (isSignedIn) {
    await waitFor(app.getLatestSocket);
  }
  return app;
}

/** Renders one screen or component as the only route of a signed-in app. */
export async function renderScreen(
  element: ReactElement,
  { currentUser = createCurrentUser(), services }: RenderOptions = {},
): Promise<RenderedApp> {
  const app = createRenderedApp(services);
  startSession(TEST_SESSION_TOKEN);

  await renderAsync(
    <AppProviders services={app.services}>
      <CurrentUserContext value={currentUser}>
        <SessionEffects />
        <NavigationContainer>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Main">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </CurrentUserContext>
    </AppProviders>,
  );
  return app;
}

/** While offline, every request fails with a network error. */
export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
