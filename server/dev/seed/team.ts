import { createInvitation } from '../../src/modules/team/invitations.ts';
import type { SeedContext } from './salon.ts';

export async function seedTeam({ dependencies, business, owner }: SeedContext): Promise<void> {
  await createInvitation(
    dependencies,
    { businessId: business.id, userName: owner.name },
    { email: 'maya@juniper.example', role: 'staff' },
    'en',
  );
}
