import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { fakeServer, renderScreen, setOnline } from '../../../test';
import type { Invitation, Member } from '../../api/generated';
import { InviteMemberScreen } from './InviteMemberScreen';
import { TeamScreen } from './TeamScreen';

const MEMBERS: Member[] = [
  { id: 'user-1', name: 'Nora', email: 'nora@example.com', role: 'owner' },
  { id: 'user-2', name: 'Ines', email: 'ines@example.com', role: 'staff' },
];

const INVITATION: Invitation = {
  id: 'invitation-1',
  email: 'leo@example.com',
  role: 'staff',
  code: 'ABCDE-23456',
  url: 'https://foyer.example/join?code=ABCDE-23456',
  expiresAt: '2027-01-21T12:00:00Z',
  isExpired: false,
};

async function openTeamEntry(email: string): Promise<void> {
  fakeServer.stubResponse('GET /team', { members: MEMBERS, invitations: [INVITATION] });
  await renderScreen(<TeamScreen />);
  await userEvent.press(await screen.findByText(email));
}

it('offers no removal for the last owner', async () => {
  await openTeamEntry('nora@example.com');

  expect(await screen.findByText('You’re the only owner')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from team')).toBeNull();
});

it('removes nobody when the confirmation is cancelled', async () => {
  await openTeamEntry('ines@example.com');

  await userEvent.press(await screen.findByText('Remove from team'));
  await userEvent.press(screen.getByText('Cancel'));

  expect(fakeServer.getRequests('DELETE /members/:id')).toEqual([]);
});

it('disables removal while offline', async () => {
  await openTeamEntry('ines@example.com');

  setOnline(false);

  expect(await screen.findByRole('button', { name: 'Remove from team' })).toBeDisabled();
});

it('passes the invitation link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openTeamEntry(INVITATION.email);

  await userEvent.press(await screen.findByText('Share'));

  expect(share.mock.lastCall?.[0].message).toContain(INVITATION.url);
});

it('asks the owner to share the code when the mail was not sent', async () => {
  fakeServer.stubResponse('POST /invitations', { invitation: INVITATION, isMailSent: false });
  await renderScreen(<InviteMemberScreen />);

  fireEvent.changeText(screen.getByLabelText('Their email'), INVITATION.email);
  await userEvent.press(screen.getByText('Send invitation'));

  expect(await screen.findByText(/We couldn’t email leo@example.com/)).toBeOnTheScreen();
  expect(screen.getByText(INVITATION.code)).toBeOnTheScreen();
});
