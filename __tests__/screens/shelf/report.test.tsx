import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  pressButton,
  renderInventory,
  submitBarcodes,
} from '../../support/renderApp';

async function renderOfflineReport(
  options?: Parameters<typeof renderInventory>[0],
) {
  jest.setSystemTime(new Date('2027-01-09T18:00:00Z'));
  const app = await renderInventory(options);
  await app.setOnline(false);
  await submitBarcodes('1', '3');
  await pressButton('End Session');
  await screen.findByText('Inventory Report');
  return app;
}

it('lists items that were not seen, while offline', async () => {
  await renderOfflineReport();

  expect(screen.getByText('Not seen · 1')).toBeVisible();
});

it('is provisional while scans are unsent', async () => {
  await renderOfflineReport();

  expect(screen.getByText(/^Provisional/)).toBeVisible();
});

it('is final after the sync', async () => {
  const {setOnline} = await renderOfflineReport();

  await setOnline(true);
  await advanceTime(1_000);

  expect(screen.queryByText(/^Provisional/)).toBeNull();
});

it('shares a CSV row for each item', async () => {
  const {device} = await renderOfflineReport();

  await pressButton('Share');

  expect(
    jest.mocked(device.shareFile).mock.lastCall?.[0].content.split('\r\n'),
  ).toEqual([
    '\ufeff"Barcode","Call number","Title","Location","Result","Time"',
    expect.stringMatching(
      /^"1","PS1","Title 1","Stacks","In place","2027-01-09 12:00:\d\d"$/,
    ),
    expect.stringMatching(/^"3","PS3"/),
    '"2","PS2","Title 2","Stacks","Not seen",""',
    '',
  ]);
});

it('shares the counts as text', async () => {
  const {device} = await renderOfflineReport();

  await pressButton('Share');

  expect(jest.mocked(device.shareFile).mock.lastCall?.[0].message).toContain(
    'In place: 2\nExceptions: 0\nNot seen: 1',
  );
});

it.each([
  ['shared', 'Shared'],
  ['cancelled', 'Finished'],
] as const)(
  'after a share with the result %s, the work session is %s',
  async (shareResult, expectedState) => {
    await renderOfflineReport({device: {shareFile: async () => shareResult}});

    await pressButton('Share');
    await pressButton('Back');
    await openTab('Activity');

    expect(screen.getByText(expectedState)).toBeVisible();
  },
);
