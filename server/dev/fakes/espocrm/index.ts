import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import express from 'express';
import { z } from 'zod';
import { closeHttpServer, listenOnPort } from '../../../src/http/listen.ts';
import { createEspoCrmApi, espoCrmRecordsSchema, type FakeEspoCrmSite } from './api.ts';

/** The port is kept because businesses have stored the address. */
const stateSchema = espoCrmRecordsSchema.extend({ port: z.int() });

export interface FakeEspoCrm extends FakeEspoCrmSite {
  baseUrl: string;
  close(): Promise<void>;
}

/** Serves one EspoCRM site on a loopback port. */
export async function startFakeEspoCrm({
  stateFile,
}: { stateFile?: string } = {}): Promise<FakeEspoCrm> {
  const state = stateSchema.parse(
    stateFile && existsSync(stateFile)
      ? JSON.parse(readFileSync(stateFile, 'utf8'))
      : { port: 0, contacts: [], notes: [] },
  );
  const app = express();
  const httpServer = createServer(app);
  const port = await listenOnPort(httpServer, state.port, '127.0.0.1');
  const fake: FakeEspoCrm = {
    contacts: state.contacts,
    notes: state.notes,
    mode: 'normal',
    baseUrl: `http://127.0.0.1:${port}`,
    close: () => closeHttpServer(httpServer),
  };

  function saveState(): void {
    if (!stateFile) return;
    writeFileSync(stateFile, JSON.stringify({ port, contacts: fake.contacts, notes: fake.notes }));
  }

  app.use((_request, response, next) => {
    response.once('close', saveState);
    next();
  });
  app.use('/api/v1', createEspoCrmApi(fake));
  return fake;
}
