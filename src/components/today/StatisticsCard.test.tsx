import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createCurrentUser, fakeServer, renderScreen } from '../../../test';
import type { Role } from '../../api/generated';
import { updatePreferences } from '../../stores/preferencesStore';
import { StatisticsCard } from './StatisticsCard';

async function renderCard(role: Role, windowHeight: number): Promise<void> {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 390, height: windowHeight, scale: 2, fontScale: 1 });
  fakeServer.stubResponse('GET /statistics', {
    days: [],
    aiVisitCount: 0,
    medianReplyDurationMs: null,
  });
  await renderScreen(<StatisticsCard />, { currentUser: createCurrentUser({ role }) });
}

it('starts expanded for an owner', async () => {
  await renderCard('owner', 844);

  expect(screen.getByRole('button')).toBeExpanded();
});

it('starts collapsed for staff', async () => {
  await renderCard('staff', 844);

  expect(screen.getByRole('button')).toBeCollapsed();
});

it('starts collapsed in a short window', async () => {
  await renderCard('owner', 568);

  expect(screen.getByRole('button')).toBeCollapsed();
});

it('prefers the stored choice to the default', async () => {
  updatePreferences({ isStatisticsExpanded: true });

  await renderCard('staff', 568);

  expect(screen.getByRole('button')).toBeExpanded();
});
