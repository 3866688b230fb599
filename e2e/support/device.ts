import type {Page} from '@playwright/test';
import type {DeviceState} from '../../dev/preview/deviceState';

/** Observes and controls the preview's device stand-ins. A reload resets them. */
export class Device {
  constructor(private readonly page: Page) {}

  getState(): Promise<Omit<DeviceState, 'detectBarcode'>> {
    return this.page.evaluate(() => window.deviceState);
  }

  /** Waits for an active camera view, then reports one frame with `barcode`. */
  async detectBarcode(barcode: string): Promise<void> {
    await this.page.waitForFunction(value => {
      const {detectBarcode} = window.deviceState;
      detectBarcode?.(value);
      return detectBarcode !== undefined;
    }, barcode);
  }
}
