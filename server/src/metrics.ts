import { Counter, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  replySeconds: Histogram;
  handoffs: Counter<'reason'>;
  sendFailures: Counter<'code'>;
  jobDelaySeconds: Histogram<'job'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    replySeconds: new Histogram({
      name: 'foyer_reply_seconds',
      help: 'Time from receipt of a customer message until the AI reply is stored.',
      buckets: [0.1, 0.5, 1, 2, 4, 8, 11, 15],
      registers,
    }),
    handoffs: new Counter({
      name: 'foyer_handoffs_total',
      help: 'Chats handed to a person.',
      labelNames: ['reason'],
      registers,
    }),
    sendFailures: new Counter({
      name: 'foyer_send_failures_total',
      help: 'Outgoing messages marked as failed.',
      labelNames: ['code'],
      registers,
    }),
    jobDelaySeconds: new Histogram({
      name: 'foyer_job_delay_seconds',
      help: 'Time from when a job is due until it starts.',
      labelNames: ['job'],
      buckets: [0.01, 0.1, 1, 5, 15, 60],
      registers,
    }),
  };
}
