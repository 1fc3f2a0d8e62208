import { millisecondsInMinute } from 'date-fns/constants';
import { FAKE_ESPOCRM_API_KEY } from '../dev/fakes/espocrm/api.ts';
import type { FakeEspoCrm } from '../dev/fakes/espocrm/index.ts';
import { RETRY_DELAY_MINUTES, syncCrms } from '../src/modules/crm/sync-crms.ts';
import { advanceClock, it as bookingIt, getResponseId } from './booking.ts';

export const PHONE = '+14155550123';
export const KNOWN_CONTACT = {
  id: 'known',
  firstName: 'Ana Maria',
  lastName: 'Silva',
  phoneNumber: PHONE,
};

/** The owner's EspoCRM site, which starts empty and not connected. */
interface TestCrm {
  site: FakeEspoCrm;
  /** Returns the integration's id. */
  connectSite(): Promise<string>;
  runSync(): Promise<void>;
  connectSiteAndRunSync(): Promise<void>;
  /** Advances the clock past the delay after a failure, and syncs. */
  retrySync(): Promise<void>;
}

export const it = bookingIt.extend<{ crm: TestCrm }>({
  crm: async ({ server, owner }, use) => {
    const site = server.fakes.espoCrm;
    const crm: TestCrm = {
      site,
      async connectSite() {
        const body = { provider: 'espocrm', baseUrl: site.baseUrl, apiKey: FAKE_ESPOCRM_API_KEY };
        return getResponseId(await owner.api.post('/integrations').send(body).expect(201));
      },
      runSync: () => syncCrms(server.dependencies),
      async connectSiteAndRunSync() {
        await crm.connectSite();
        await crm.runSync();
      },
      async retrySync() {
        advanceClock(server, RETRY_DELAY_MINUTES * millisecondsInMinute);
        await crm.runSync();
      },
    };
    await use(crm);
  },
});
