import { getOnlyRow } from '../../src/db/queries.ts';
import { assistantConfigs } from '../../src/db/schema/assistant.ts';
import type { User } from '../../src/db/schema/auth.ts';
import { businesses, type Business } from '../../src/db/schema/businesses.ts';
import { hashPassword } from '../../src/modules/auth/password-hash.ts';
import { createUser } from '../../src/modules/auth/users.ts';
import type { DevContext } from '../context.ts';

export const OWNER_EMAIL = 'nora@juniper.example';
const STAFF_EMAIL = 'ines@juniper.example';
export const TEST_PASSWORD = 'juniper-dev';

export interface SeedContext extends DevContext {
  business: Business;
  owner: User;
  staff: User;
}

export async function seedSalon(context: DevContext): Promise<SeedContext> {
  const { database } = context.dependencies;
  const business = getOnlyRow(
    await database
      .insert(businesses)
      .values({
        name: 'Juniper Hair Studio',
        type: 'salon',
        timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        address: '214 Alder Street, Portland',
        openingHours: [2, 3, 4, 5, 6].map((weekday) => ({
          weekday,
          startTime: '09:00',
          endTime: '18:00',
        })),
        currency: 'USD',
        onboardingStep: 'done',
      })
      .returning(),
  );
  await database.insert(assistantConfigs).values({ businessId: business.id });

  const member = { businessId: business.id, passwordHash: await hashPassword(TEST_PASSWORD) };
  const owner = await createUser(database, {
    ...member,
    role: 'owner',
    email: OWNER_EMAIL,
    name: 'Nora',
  });
  const staff = await createUser(database, {
    ...member,
    role: 'staff',
    email: STAFF_EMAIL,
    name: 'Ines',
  });
  return { ...context, business, owner, staff };
}
