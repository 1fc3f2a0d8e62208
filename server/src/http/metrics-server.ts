import { createServer, type Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Metrics have a server of their own, so that the public port never exposes them. */
export function createMetricsServer(registry: Registry): Server {
  collectDefaultMetrics({ register: registry });
  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app).unref();
}
