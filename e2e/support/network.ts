import type {Page} from '@playwright/test';

function createUrlMatcher(path: string | RegExp): (url: URL) => boolean {
  return ({pathname}) =>
    typeof path === 'string' ? pathname === `/api${path}` : path.test(pathname);
}

/** Answers requests for `path` with HTTP 503, without reaching the server. */
export async function failRequests(
  page: Page,
  path: string | RegExp,
): Promise<void> {
  await page.route(createUrlMatcher(path), route =>
    route.fulfill({
      status: 503,
      json: {code: 'service_unavailable', message: 'Injected fault'},
    }),
  );
}

/** Leaves requests for `path` unanswered. */
export async function suspendRequests(
  page: Page,
  path: string | RegExp,
): Promise<void> {
  await page.route(createUrlMatcher(path), () => {});
}

/** Lets the server process the next request for `path`, then drops its response. */
export async function dropNextResponse(
  page: Page,
  path: string | RegExp,
): Promise<void> {
  await page.route(
    createUrlMatcher(path),
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    {times: 1},
  );
}

export async function restoreRequests(page: Page): Promise<void> {
  await page.unrouteAll({behavior: 'ignoreErrors'});
}

/** Reloads the app while the browser is offline. Its files are served as if installed. */
export async function restartOffline(page: Page): Promise<void> {
  await page.route(
    ({pathname}) => !pathname.startsWith('/api/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.reload();
}
