import {screen} from '@testing-library/react-native';
import {buildPatron} from '../../support/builders';
import {BLOCKED_PATRON, HELD_ITEM, PATRON} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  renderTask,
  selectOption,
  submitBarcodes,
  typeText,
} from '../../support/renderApp';
import {listStoredValues} from '../../support/storage';

async function renderReceipt(patron = PATRON) {
  const app = await renderTask('Check Out');
  app.server.patrons = [patron];
  await submitBarcodes(patron.barcode, '1', '2');
  await pressButton('Finish · 2 items');
  return app;
}

describe('Check Out', () => {
  it("shows a blocked patron's reason instead of the scanner", async () => {
    await renderTask('Check Out');

    await submitBarcodes(BLOCKED_PATRON.barcode);

    expect(screen.getByText('Unpaid fees')).toBeVisible();
    expect(screen.queryByTestId('barcode-input')).toBeNull();
  });

  it("shows the due date in the institution's time zone", async () => {
    await renderTask('Check Out');

    await submitBarcodes(PATRON.barcode, '1');

    expect(screen.getByText('Due Feb 6, 2027')).toBeVisible();
  });

  it('names a refused item and the reason', async () => {
    await renderTask('Check Out');

    await submitBarcodes(PATRON.barcode, HELD_ITEM.barcode);

    expect(
      screen.getByText(`“${HELD_ITEM.title}” is on hold for another patron`),
    ).toBeVisible();
  });

  it('continues after a refused item', async () => {
    await renderTask('Check Out');

    await submitBarcodes(PATRON.barcode, HELD_ITEM.barcode, '1');

    expect(screen.getByText('Finish · 1 item')).toBeVisible();
  });

  it('does not lend an item that is scanned twice again', async () => {
    const {server} = await renderTask('Check Out');

    await submitBarcodes(PATRON.barcode, '1', '1');

    expect(screen.getByText('Already scanned')).toBeVisible();
    expect(server.listRequests(/loans/)).toHaveLength(1);
  });

  it("refuses a Bluetooth scanner's item for a blocked patron with an alert", async () => {
    const {device} = await renderTask('Check Out');
    await submitBarcodes(BLOCKED_PATRON.barcode);

    await submitBarcodes('1');

    expect(jest.mocked(device.playSound).mock.calls).toEqual([
      ['alert'],
      ['alert'],
    ]);
  });

  it("does not offer Retry of the previous patron's item", async () => {
    const {server} = await renderTask('Check Out');
    await submitBarcodes(PATRON.barcode, '1');
    server.injectFault(/loans/, 'timeout');
    await submitBarcodes('2');
    await pressButton('Finish · 1 item');

    await pressButton('Done');

    expect(await screen.findByText('Scan the patron’s card')).toBeVisible();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('starts with a new patron when opened from its tile', async () => {
    await renderTask('Check Out');
    await submitBarcodes(PATRON.barcode, '1');
    await pressButton('Back');

    await pressButton('Check Out');

    expect(await screen.findByText('Scan the patron’s card')).toBeVisible();
  });

  it('is ready for the next patron after Change is confirmed', async () => {
    await renderTask('Check Out');
    await submitBarcodes(PATRON.barcode, '1');
    await pressButton('Change');

    await pressButton('Next patron');

    expect(await screen.findByText('Scan the patron’s card')).toBeVisible();
  });
});

describe('Receipt', () => {
  it("prints the server's HTML", async () => {
    const {device} = await renderReceipt();

    await pressButton('Print');

    expect(device.printHtml).toHaveBeenCalledWith({
      html: '<p>Receipt</p>',
      jobName: 'Receipt',
    });
  });

  it.each([
    ['queued', /^Email queued/],
    ['sent', 'Email sent'],
    ['failed', /could not be sent/],
  ] as const)(
    'shows the delivery state %s',
    async (deliveryState, expectedText) => {
      const {server} = await renderReceipt();
      server.deliveryState = deliveryState;

      await pressButton('Email');
      await advanceTime(2_000);

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('emails a typed address', async () => {
    const {server} = await renderReceipt();
    await selectOption('Another address');
    typeText('Email address for this receipt only', 'other@example.org');

    await pressButton('Email');

    expect(server.listRequests(/email/)[0]?.body).toEqual({
      emailAddress: 'other@example.org',
    });
  });

  it('requires a typed address if none is on file', async () => {
    await renderReceipt(buildPatron('P3', {email: null}));

    await pressButton('Email');

    expect(
      await screen.findByText('Enter a valid email address'),
    ).toBeVisible();
  });

  it('removes the patron from storage on Done', async () => {
    await renderReceipt();

    await pressButton('Done');

    expect((await listStoredValues()).join()).not.toContain(PATRON.name);
  });
});
