import { expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';

it('stores the onboarding step', async ({ owner }) => {
  await owner.api.patch('/business').send({ onboardingStep: 'tone' });

  expect((await owner.api.get('/me')).body.business.onboardingStep).toBe('tone');
});

it('keeps the fields that a change omits', async ({ owner }) => {
  await owner.api.patch('/business').send({ address: '1 Alder Street' });

  const response = await owner.api.patch('/business').send({ type: 'clinic' });

  expect(response.body.address).toBe('1 Alder Street');
});

it('accepts a time zone alias', async ({ owner }) => {
  const response = await owner.api.patch('/business').send({ timezone: 'Europe/Kyiv' });

  expect(response.body.timezone).toBe('Europe/Kyiv');
});

it('refuses an unknown time zone', async ({ owner }) => {
  const response = await owner.api.patch('/business').send({ timezone: 'Mars/Olympus' });

  expect(response.body.fieldErrors).toHaveProperty('timezone');
});

it('refuses opening hours that overlap', async ({ owner }) => {
  const openingHours = [
    { weekday: 1, startTime: '09:00', endTime: '13:00' },
    { weekday: 1, startTime: '12:00', endTime: '18:00' },
  ];

  const response = await owner.api.patch('/business').send({ openingHours });

  expect(response.body.message).toBe('The hours of one day must not overlap.');
});

it('trims the name that a member gives herself', async ({ staff }) => {
  const response = await staff.api.patch('/me').send({ name: '  Inés ' });

  expect(response.body.name).toBe('Inés');
});
