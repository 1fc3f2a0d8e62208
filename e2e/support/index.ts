export { expect } from '@playwright/test';

export { createAccount, createApiClient, signInAs, type Account } from './accounts';
export { SERVER_URL } from './environment';
export { test } from './fixtures';
export { failRequests, matchServerPath, setOffline, stallRequests } from './network';
export { captureScreen, defineScene } from './scene';
export * from './simulator';
