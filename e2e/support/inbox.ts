import {expect} from '@playwright/test';
import assert from 'node:assert';
import {getServiceUrls} from './serviceUrls';

const DELIVERY_TIMEOUT_MS = 30_000;

export type Email = {
  to: {address: string}[];
  subject: string;
  text?: string;
  html?: string;
};

/** Returns the emails delivered to `address`. All tests of a run share one inbox. */
export async function listEmails(address: string): Promise<Email[]> {
  const response = await fetch(`${getServiceUrls().inboxUrl}/email`);
  const emails: Email[] = await response.json();
  return emails.filter(email =>
    email.to.some(recipient => recipient.address === address),
  );
}

/** Returns the first email to `address` once the worker has delivered it. */
export async function waitForEmail(address: string): Promise<Email> {
  await expect
    .poll(() => listEmails(address), {
      message: `an email to ${address}`,
      timeout: DELIVERY_TIMEOUT_MS,
    })
    .not.toHaveLength(0);
  const [email] = await listEmails(address);
  assert(email);
  return email;
}
