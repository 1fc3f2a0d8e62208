import type { Business, CurrentUser } from '../src/api/generated';

export function createBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    name: 'Juniper Hair Studio',
    type: 'salon',
    timezone: 'UTC',
    defaultLanguage: 'en',
    address: null,
    openingHours: null,
    currency: 'USD',
    onboardingStep: 'done',
    ...overrides,
  };
}

export function createCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    email: 'owner@example.com',
    name: 'Nora',
    language: 'en',
    role: 'owner',
    business: createBusiness(),
    ...overrides,
  };
}
