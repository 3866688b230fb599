import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import fc from 'fast-check';
import {FakeServer, type Fault} from '../../support/FakeServer';
import {EXPIRED_TOKEN} from '../../support/fixtures';
import {
  type Account,
  addScans,
  openAccount,
  runQueue,
} from '../../support/syncHarness';

const SEED = 20270109;
const USER_IDS = ['maya', 'sam'];
const FAULTS: Fault[] = [
  'timeout',
  'lostResponse',
  'captivePortal',
  {status: 503, code: 'service_unavailable'},
];

/** A phone that two users share. Each barcode starts with the id of the user who scanned it. */
class SharedPhone {
  readonly server = new FakeServer();
  readonly scannedBarcodes: string[] = [];
  private account!: Account;
  private userId = '';

  async signIn(userId: string, token = `token-${userId}`) {
    this.account?.syncQueue.setEnabled(false);
    this.userId = userId;
    this.account = await openAccount(this.server, {userId, token});
    this.setOnline(this.server.isReachable);
  }

  restartApp(token?: string) {
    return this.signIn(this.userId, token);
  }

  setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline;
    this.account.syncQueue.setEnabled(isOnline);
  }

  async scanItem() {
    const barcode = `${this.userId}-${this.scannedBarcodes.length}`;
    this.scannedBarcodes.push(barcode);
    await addScans(this.account, barcode);
  }

  async finishWorkSession() {
    await this.account.workSessions.finishWorkSession(
      await addScans(this.account),
    );
  }

  async syncAllUsers() {
    this.server.clearFaults();
    this.server.isReachable = true;
    for (const userId of USER_IDS) {
      await this.signIn(userId);
      await runQueue(this.account);
    }
  }
}

const STEPS: Record<string, (phone: SharedPhone) => unknown> = {
  scanItem: phone => phone.scanItem(),
  finishWorkSession: phone => phone.finishWorkSession(),
  disconnect: phone => phone.setOnline(false),
  reconnect: phone => phone.setOnline(true),
  restartApp: phone => phone.restartApp(),
  expireToken: phone => phone.restartApp(EXPIRED_TOKEN),
  advanceTime: () => jest.advanceTimersByTimeAsync(2_000),
  ...Object.fromEntries(
    USER_IDS.map(userId => [
      `signIn ${userId}`,
      (phone: SharedPhone) => phone.signIn(userId),
    ]),
  ),
  ...Object.fromEntries(
    FAULTS.map(fault => [
      `inject ${JSON.stringify(fault)}`,
      (phone: SharedPhone) => phone.server.injectFault(/sessions/, fault),
    ]),
  ),
};

const stepNames = fc.array(
  fc.oneof(fc.constant('scanItem'), fc.constantFrom(...Object.keys(STEPS))),
  {maxLength: 80, size: 'max'},
);

it('loses, doubles and reorders no scan under any sequence of faults', async () => {
  const property = fc.asyncProperty(stepNames, async names => {
    clearAllMockStorages();
    const phone = new SharedPhone();
    await phone.signIn('maya');

    for (const name of names) {
      await STEPS[name]!(phone);
    }
    await phone.syncAllUsers();

    for (const {token, body} of phone.server.listRequests(/scans/)) {
      const [ownerId] = body.scans[0].barcode.split('-');
      expect([`token-${ownerId}`, EXPIRED_TOKEN]).toContain(token);
    }
    for (const userId of USER_IDS) {
      const isOwnBarcode = (barcode: string) => barcode.startsWith(userId);
      expect(phone.server.listScannedBarcodes().filter(isOwnBarcode)).toEqual(
        phone.scannedBarcodes.filter(isOwnBarcode),
      );
    }
  });

  await fc.assert(property, {seed: SEED, numRuns: 200});
});
