import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, fakeServer, renderApp, setOnline } from '../../../test';

const NEW_SESSION = { token: 'new-token', userId: 'user-1' };
const INVITATION_PREVIEW = { businessName: 'Juniper', email: 'leo@example.com', role: 'staff' };

async function submitSignUp({
  email = 'nora@example.com',
  password = 'test-password',
} = {}): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Business name'), 'Juniper');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

describe('Sign up', () => {
  it('opens Onboarding for the new account', async () => {
    fakeServer.stubResponse('POST /auth/signup', NEW_SESSION);
    const currentUser = createCurrentUser({
      business: createBusiness({ onboardingStep: 'business' }),
    });
    await renderApp({ isSignedIn: false, currentUser });

    await submitSignUp();

    expect(await screen.findByText('About your business')).toBeOnTheScreen();
  });

  it('refuses a short password without a request', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignUp({ password: 'short' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(fakeServer.getRequests('POST /auth/signup')).toEqual([]);
  });

  it('shows the server’s refusal of the email under its field', async () => {
    const message = 'There is already an account with this email.';
    fakeServer.stubError('POST /auth/signup', 409, {
      code: 'email_taken',
      message,
      fieldErrors: { email: message },
    });
    await renderApp({ isSignedIn: false });

    await submitSignUp();

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  it('disables Create account while offline', async () => {
    await renderApp({ isSignedIn: false });
    await screen.findByLabelText('Business name');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
  });

  it('keeps the typed values after a timeout', async () => {
    fakeServer.stubTimeout('POST /auth/signup');
    await renderApp({ isSignedIn: false });

    await submitSignUp();

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Juniper');
  });
});

describe('an invitation link', () => {
  it('opens the form for the inviting business', async () => {
    fakeServer.stubResponse('POST /auth/invitation/preview', INVITATION_PREVIEW);

    await renderApp({ isSignedIn: false, path: 'invitation?code=ABCDE-23456' });

    expect(await screen.findByText('Join Juniper')).toBeOnTheScreen();
  });

  it('says when it has expired', async () => {
    const message = 'This invitation has expired.';
    fakeServer.stubError('POST /auth/invitation/preview', 410, {
      code: 'invitation_expired',
      message,
      fieldErrors: { code: message },
    });

    await renderApp({ isSignedIn: false, path: 'invitation?code=ABCDE-23456' });

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('an invitation link while signed in', () => {
  const path = 'invitation?code=ABCDE-23456';

  it('continues to the form after signing out', async () => {
    fakeServer.stubResponse('POST /auth/invitation/preview', INVITATION_PREVIEW);
    await renderApp({ path });

    await userEvent.press(await screen.findByText('Sign out and join'));
    await userEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByLabelText('Choose a password')).toBeOnTheScreen();
  });

  it('explains that the invited email already has this account', async () => {
    fakeServer.stubResponse('POST /auth/invitation/preview', INVITATION_PREVIEW);

    await renderApp({ path, currentUser: createCurrentUser({ email: INVITATION_PREVIEW.email }) });

    expect(await screen.findByText(/only one Foyer account/)).toBeOnTheScreen();
  });

  it('returns to Onboarding when it is declined there', async () => {
    fakeServer.stubResponse('POST /auth/invitation/preview', INVITATION_PREVIEW);
    const business = createBusiness({ onboardingStep: 'business' });
    await renderApp({ path, currentUser: createCurrentUser({ business }) });

    await userEvent.press(await screen.findByText('Not now'));

    expect(await screen.findByText('About your business')).toBeOnTheScreen();
  });

  it('opens Chats once it has been used', async () => {
    fakeServer.stubError('POST /auth/invitation/preview', 404, {
      code: 'invalid_invitation',
      message: 'This code doesn’t work.',
    });

    await renderApp({ path });

    expect(await screen.findByTestId('tab-Chats')).toBeOnTheScreen();
  });
});

it('goes back from the reset code to the email that it was sent to', async () => {
  fakeServer.stubResponse('POST /auth/reset-code');
  await renderApp({ isSignedIn: false, path: 'forgot-password' });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'nora@exmaple.com');
  await userEvent.press(screen.getByText('Send code'));
  await screen.findByText('Check your email');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@exmaple.com');
});
