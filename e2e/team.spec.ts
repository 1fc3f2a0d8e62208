import { randomUUID } from 'node:crypto';

import {
  acceptInvitation,
  createInvitation,
  getTeam,
  removeMember,
  updateMember,
  type NewSession,
  type Role,
} from '../src/api/generated';
import { createAccount, createApiClient, expect, signInAs, test, type Account } from './support';
import { waitForMailText } from './support/mailbox';

async function addMember({ client }: Account, role: Role): Promise<NewSession> {
  const { data } = await createInvitation({
    client,
    body: { email: `${randomUUID()}@example.com`, role },
  });
  const body = { code: data.invitation.code, name: 'Leo', password: 'test-password' };
  return (await acceptInvitation({ client: createApiClient(), body })).data;
}

test('an invitation is accepted with the code from the mailbox', async ({ page, openApp }) => {
  const owner = await createAccount();
  const email = `${randomUUID()}@example.com`;
  await openApp(owner, '/team');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('Their email').fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  const code = await waitForMailText(email, /^\w{5}-\w{5}$/m);

  await openApp(null, `/invitation?code=${code}`);
  await page.getByLabel('Your name').fill('Leo');
  await page.getByLabel('Choose a password').fill('test-password');
  await page.getByRole('button', { name: 'Join the team' }).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  const { data: team } = await getTeam({ client: owner.client });
  expect(team.members).toContainEqual(
    expect.objectContaining({ email, name: 'Leo', role: 'staff' }),
  );
});

test('an owner removes a member after confirming', async ({ page, openApp }) => {
  const owner = await createAccount();
  await addMember(owner, 'staff');
  await openApp(owner, '/team');

  await page.getByRole('button', { name: 'Leo' }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('It’s just you so far')).toBeVisible();
});

test('a removed member’s open app is signed out', async ({ page, openApp }) => {
  const owner = await createAccount();
  const member = await addMember(owner, 'staff');
  await openApp(member);
  await expect(page.getByText('No chats yet')).toBeVisible();

  await removeMember({ client: owner.client, path: { id: member.userId } });

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
});

test('Team closes for an owner who is changed to staff', async ({ page, openApp }) => {
  const owner = await createAccount();
  const member = await addMember(owner, 'owner');
  await openApp(member, '/team');
  await expect(page.getByText('2 members')).toBeVisible();

  await updateMember({
    client: owner.client,
    path: { id: member.userId },
    body: { role: 'staff' },
  });

  await expect(page.getByText('2 members')).toBeHidden();
});

for (const path of ['/team', '/integrations', '/settings/delete-account']) {
  test(`a link to ${path} opens Chats for staff`, async ({ page, openApp }) => {
    await openApp(await signInAs('staff'), path);

    await expect(page).toHaveURL(/\/chats$/);
  });
}
