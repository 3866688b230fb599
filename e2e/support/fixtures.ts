import {test as base, expect, type APIRequestContext} from '@playwright/test';
import {Device} from './device';
import {createLibrary, type Library, type StaffAccount} from './library';
import {getServiceUrls} from './serviceUrls';
import * as inbox from './inbox';

/** Messages that Chromium or a library emits, and that the app cannot prevent. */
const THIRD_PARTY_MESSAGES = [
  // Chromium logs every HTTP error status and every failed connection.
  /^Failed to load resource: /,
  /^WebSocket connection to .* failed/,
  // react-native-web has no native animation driver.
  /^Animated: `useNativeDriver` is not supported/,
];

type Fixtures = {
  createLibrary: typeof createLibrary;
  /** Signs in as `account` (default: the library's first) and returns an HTTP client. */
  createApiClient: (
    library: Library,
    account?: StaffAccount,
  ) => Promise<APIRequestContext>;
  device: Device;
  inbox: typeof inbox;
  consoleCheck: void;
};

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getServiceUrls().previewUrl),
  createLibrary: ({}, provide) => provide(createLibrary),
  device: ({page}, provide) => provide(new Device(page)),
  inbox: ({}, provide) => provide(inbox),

  createApiClient: async ({playwright, request}, provide) => {
    const {apiUrl} = getServiceUrls();
    const clients: APIRequestContext[] = [];
    await provide(async (library, {username, password} = library.staff[0]) => {
      const response = await request.post(`${apiUrl}/auth/sign-in`, {
        data: {institutionId: library.id, username, password},
        failOnStatusCode: true,
      });
      const {token} = await response.json();
      const client = await playwright.request.newContext({
        baseURL: apiUrl,
        extraHTTPHeaders: {Authorization: `Bearer ${token}`},
      });
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(client => client.dispose()));
  },

  consoleCheck: [
    async ({context}, provide) => {
      const messages: string[] = [];
      context.on('weberror', event =>
        messages.push(String(event.error().stack)),
      );
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      await provide();
      const unexpectedMessages = messages.filter(
        message => !THIRD_PARTY_MESSAGES.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
