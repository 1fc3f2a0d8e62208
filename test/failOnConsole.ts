import failOnConsole from 'jest-fail-on-console';

// A test that expects console.error or console.warn replaces it with jest.spyOn.
failOnConsole();
