import type { Module } from '../module.ts';
import { failOverdueSendsTask, recoverDeliveriesTask } from './recover-deliveries.ts';

export const deliveryModule: Module = {
  periodicTasks: [failOverdueSendsTask, recoverDeliveriesTask],
};
