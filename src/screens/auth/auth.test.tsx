import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, fakeServer, renderApp } from '../../../test';

const NEW_SESSION = { token: 'new-token', userId: 'user-1' };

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
    fakeServer.stubResponse('POST /auth/invitation/preview', {
      businessName: 'Juniper',
      email: 'leo@example.com',
      role: 'staff',
    });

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
