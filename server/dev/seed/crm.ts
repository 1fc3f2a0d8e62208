import { syncCrms } from '../../src/modules/crm/sync-crms.ts';
import { connectIntegration } from '../../src/modules/integrations/connect-integration.ts';
import { FAKE_ESPOCRM_API_KEY } from '../fakes/espocrm/api.ts';
import type { SeedContext } from './salon.ts';

export async function seedCrm({ dependencies, fakes, business }: SeedContext): Promise<void> {
  await connectIntegration(dependencies, business.id, {
    provider: 'espocrm',
    baseUrl: fakes.espoCrm.baseUrl,
    apiKey: FAKE_ESPOCRM_API_KEY,
  });
  await syncCrms(dependencies);
}
