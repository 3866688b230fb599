import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import samples from '../../dev/seed/samples.json';
import {signIn} from '../support/actions';
import {expect} from '../support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PHONE_VIEWPORT = {width: 390, height: 844};

/** A change of color scheme renders the app again, which applies the device language too. */
const VARIANTS = [
  {name: 'dark', colorScheme: 'dark', language: 'en', viewport: PHONE_VIEWPORT},
  {
    name: 'german',
    colorScheme: 'light',
    language: 'de',
    viewport: {width: 360, height: 640},
  },
  {
    name: 'light',
    colorScheme: 'light',
    language: 'en',
    viewport: PHONE_VIEWPORT,
  },
] as const;

async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    await document.fonts.ready;
  });
}

async function applyVariant(
  page: Page,
  {colorScheme, language, viewport}: (typeof VARIANTS)[number],
): Promise<void> {
  await page.evaluate(
    value =>
      Object.defineProperty(navigator, 'languages', {
        value: [value],
        configurable: true,
      }),
    language,
  );
  await page.setViewportSize(viewport);
  for (const scheme of ['dark', colorScheme] as const) {
    await page.emulateMedia({colorScheme: scheme});
    await waitForRender(page);
  }
}

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0]?.html.slice(0, 300)} ${nodes[0]?.failureSummary}`,
    );
  expect.soft(seriousViolations, `accessibility of ${label}`).toEqual([]);
}

/** Waits for `expectedText`, then saves and checks the current state in each variant. */
export async function captureState(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(
    page
      .getByText(expectedText)
      .or(page.getByLabel(expectedText))
      .filter({visible: true})
      .first(),
  ).toBeVisible();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`,
      animations: 'disabled',
    });
    if (variant.language === 'en') {
      await checkAccessibility(page, `${variant.name}/${name}`);
    }
  }
}

export function getSampleBarcode(screen: string, label: string): string {
  const sample = samples.barcodes.find(
    candidate =>
      candidate.label === label && candidate.screens.includes(screen),
  );
  if (!sample) {
    throw new Error(
      `samples.json has no barcode with label "${label}" for screen ${screen}.`,
    );
  }
  return sample.barcode;
}

export function getDemoLogin(
  role = 'administrator',
): (typeof samples.logins)[number] {
  const login = samples.logins.find(({roles}) => roles.includes(role));
  if (!login) {
    throw new Error(`samples.json has no login with role ${role}.`);
  }
  return login;
}

export async function signInToDemoLibrary(
  page: Page,
  role?: string,
): Promise<void> {
  const login = getDemoLogin(role);
  await signIn(page, {name: login.institutionName, staff: [login]});
}
