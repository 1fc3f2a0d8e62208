import type { Module } from '../module.ts';
import { recoverDeliveriesTask } from './recover-deliveries.ts';

export const deliveryModule: Module = { periodicTasks: [recoverDeliveriesTask] };
