import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { Clock } from '../../../src/clock.ts';
import { closeHttpServer, listenOnPort } from '../../../src/http/listen.ts';
import { createSiteApi } from './api.ts';
import { createSalonRecords, siteRecordsSchema, type FakeSite } from './site.ts';

/** The port is kept because businesses have stored the sites' addresses. */
const stateSchema = z.object({ port: z.int(), sites: z.record(z.string(), siteRecordsSchema) });

export interface FakeEasyAppointments {
  /** A site is created on first use, with the salon's services and specialists in `timezone`. */
  getSite(name: string, timezone?: string): FakeSite;
  close(): Promise<void>;
}

function readState(stateFile: string | undefined): z.infer<typeof stateSchema> {
  return stateFile && existsSync(stateFile)
    ? stateSchema.parse(JSON.parse(readFileSync(stateFile, 'utf8')))
    : { port: 0, sites: {} };
}

/** Serves any number of Easy!Appointments sites on one loopback port, each under /<name>. */
export async function startFakeEasyAppointments({
  clock,
  stateFile,
}: {
  clock: Clock;
  stateFile?: string;
}): Promise<FakeEasyAppointments> {
  const state = readState(stateFile);
  const app = express().use(express.json());
  const httpServer = createServer(app);
  const port = await listenOnPort(httpServer, state.port, '127.0.0.1');
  const sites = new Map<string, FakeSite>();

  function getSite(name: string, timezone = 'UTC'): FakeSite {
    const site = sites.get(name) ?? {
      ...(state.sites[name] ?? createSalonRecords(timezone)),
      baseUrl: `http://127.0.0.1:${port}/${name}`,
      mode: 'normal',
      nextWriteFault: null,
      heldRequests: [],
      requests: [],
    };
    sites.set(name, site);
    return site;
  }

  function saveState(): void {
    if (stateFile) {
      writeFileSync(
        stateFile,
        JSON.stringify({ port, sites: { ...state.sites, ...Object.fromEntries(sites) } }),
      );
    }
  }

  app.use('/:name/index.php/api/v1', (request, response, next) => {
    response.once('close', saveState);
    createSiteApi(getSite(request.params.name), clock)(request, response, next);
  });
  return {
    getSite,
    close() {
      // A site in mode `hangs` would never end its requests.
      httpServer.closeAllConnections();
      return closeHttpServer(httpServer);
    },
  };
}
