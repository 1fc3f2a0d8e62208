import path from 'node:path';
import { createAdapters, type Adapters } from '../../src/adapters/index.ts';
import { createMessengers } from '../../src/adapters/messengers/index.ts';
import type { Clock } from '../../src/clock.ts';
import type { Config } from '../../src/config.ts';
import { startFakeEasyAppointments, type FakeEasyAppointments } from './easy-appointments/index.ts';
import { startFakeEspoCrm, type FakeEspoCrm } from './espocrm/index.ts';
import { createFakeMailer, type FakeMailer } from './mailer.ts';
import { startFakeMessengers, type FakeMessengers } from './messengers/index.ts';
import { createFakeModel, type FakeModel } from './model/fake-model.ts';
import { createFakePushGateway, type FakePushGateway } from './push-gateway.ts';

export interface Fakes {
  messengers: FakeMessengers;
  easyAppointments: FakeEasyAppointments;
  espoCrm: FakeEspoCrm;
  model: FakeModel;
  pushGateway: FakePushGateway;
  mailer: FakeMailer;
  close(): Promise<void>;
}

interface FakesOptions {
  clock: Clock;
  /** Keeps the fakes' state across restarts. */
  stateDirectory?: string;
  /** Where the caller mounts `messengers.pages`. */
  pagesUrl?: string;
}

export async function startFakes({
  clock,
  stateDirectory,
  pagesUrl,
}: FakesOptions): Promise<Fakes> {
  const getStateFile = (name: string): string | undefined =>
    stateDirectory && path.join(stateDirectory, `${name}.json`);
  const messengers = await startFakeMessengers({
    clock,
    pagesUrl,
    stateFile: getStateFile('messengers'),
  });
  const easyAppointments = await startFakeEasyAppointments({
    clock,
    stateFile: getStateFile('easy-appointments'),
  });
  const espoCrm = await startFakeEspoCrm({ stateFile: getStateFile('espocrm') });
  return {
    messengers,
    easyAppointments,
    espoCrm,
    model: createFakeModel(),
    pushGateway: createFakePushGateway(),
    mailer: createFakeMailer(),
    async close() {
      await Promise.all([messengers.close(), easyAppointments.close(), espoCrm.close()]);
    },
  };
}

/** The real adapters pointed at the loopback fakes, and in-memory fakes for the rest. */
export function createDevAdapters(config: Config, fakes: Fakes): Adapters {
  return {
    ...createAdapters(config),
    messengers: createMessengers({ ...fakes.messengers.settings, publicUrl: config.PUBLIC_URL }),
    languageModel: fakes.model,
    pushGateway: fakes.pushGateway,
    mailer: fakes.mailer,
  };
}
