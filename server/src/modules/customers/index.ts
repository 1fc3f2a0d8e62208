import type { Module } from '../module.ts';
import { fetchCustomerProfileJob } from './fetch-customer-profile.ts';
import { routes } from './routes.ts';

export const customersModule: Module = { routes, jobs: [fetchCustomerProfileJob] };
