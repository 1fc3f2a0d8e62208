export { createBusiness, createCurrentUser } from './currentUser';
export { fakeServer } from './fakeServer';
export { renderApp, renderScreen, setOnline, TEST_SESSION_TOKEN } from './render';
export { createStubDeviceFiles } from './testServices';
