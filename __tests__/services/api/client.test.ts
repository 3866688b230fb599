import {type AxiosAdapter, AxiosError} from 'axios';
import {Api} from '../../../src/services/api';
import {FakeServer} from '../../support/FakeServer';

function createApi(adapter: AxiosAdapter) {
  return new Api({baseUrl: '', adapter});
}

it('sets a timeout of 15 seconds', async () => {
  const adapter = jest.fn(new FakeServer().adapter);

  await createApi(adapter).listBranches();

  expect(adapter.mock.lastCall?.[0].timeout).toBe(15_000);
});

it('encodes a barcode in a URL path', async () => {
  const server = new FakeServer();

  await Promise.allSettled([createApi(server.adapter).getItem('a/b 5%+')]);

  expect(server.requests[0]?.route).toBe('GET /items/a%2Fb%205%25%2B');
});

it.each([
  {status: 401, isRetryable: true},
  {status: 404, isRetryable: true},
  {status: 502, isRetryable: true},
  {status: 413, isRetryable: false},
])(
  "classifies a proxy's HTTP $status as isRetryable=$isRetryable",
  async ({status, isRetryable}) => {
    const api = createApi(async config => {
      throw new AxiosError('', undefined, config, undefined, {
        status,
        statusText: '',
        headers: {},
        config,
        data: '<html></html>',
      });
    });

    await expect(api.listBranches()).rejects.toMatchObject({
      isRetryable,
      isUnauthorized: false,
    });
  },
);
