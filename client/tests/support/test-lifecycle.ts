import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { format } from 'node:util';

import { restoreRequests } from './requests';

configure({ asyncUtilTimeout: 20_000 });
Object.assign(axios.defaults, { adapter: 'http', proxy: false });

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]): void {
  consoleMessages.push(format(...args));
}

// RTK Query's cache expiry timers outlive the unmounted app, and a response can start one even
// after the last test. An unreferenced timer does not keep the worker running.
const timers: NodeJS.Timeout[] = [];
const startTimer = setTimeout;
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof startTimer>) => {
    const timer = startTimer(...args).unref();
    timers.push(timer);
    return timer;
  },
});

afterAll(() => timers.forEach(clearTimeout));

beforeEach(() => {
  // Responses from a real server arrive outside `act`, as they do on a device.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  restoreRequests();
  expect(consoleMessages).toEqual([]);
});
