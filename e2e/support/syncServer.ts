import { createTestDatabase } from '../../backend/test/support/database';
import { startServerProcess } from '../../backend/test/support/serverProcess';
import { startSmtpListener } from '../../backend/test/support/smtpListener';
import { getVisible } from './app';
import { test as base, expect } from './test';

// The port of EXPO_PUBLIC_API_URL in `npm run build:test`.
export const API_PORT = '4310';

/**
 * Adds the production server, on its own database and SMTP listener. Its port is fixed, so every
 * test that uses it must be in one file that does not run in parallel.
 */
export const test = base.extend({
  syncServer: [
    async ({ webUrl }, provide) => {
      const database = await createTestDatabase();
      const mailbox = await startSmtpListener();
      try {
        const server = await startServerProcess({
          DATABASE_URL: database.url,
          SMTP_URL: mailbox.url,
          PORT: API_PORT,
          CORS_ORIGINS: webUrl,
        });
        await provide({ database, mailbox });
        await server.stop();
      } finally {
        await mailbox.close();
        await database.drop();
      }
    },
    { scope: 'worker' },
  ],
});

export async function waitForSync(page) {
  await expect(page.getByTestId('account-last-sync')).toHaveText(/\d{4}/);
  await expect(page.getByTestId('account-sync-now')).toBeEnabled();
}

/** Starts on Stage. */
export async function openAccount(page) {
  await getVisible(page, 'open-settings').click();
  await page.getByTestId('open-account').click();
}

/** Starts on Account and ends on Stage. */
export async function closeAccount(page) {
  await page.getByTestId('account-screen').getByTestId('header-back').click();
  await page.getByTestId('settings-screen').getByTestId('header-back').click();
}

/** Starts and ends on Account. */
export async function submitSignIn(page, { database, mailbox }, email) {
  // Skips the 30 s resend interval for a second device.
  await database.query(`update sign_in_codes set resend_at = 'epoch'`);
  await page.getByTestId('account-email').fill(email);
  await page.getByTestId('account-send-code').click();
  await page.getByTestId('account-code').waitFor();
  await page.getByTestId('account-code').fill(mailbox.getLastCode(email));
  await page.getByTestId('account-verify').click();
}

/** Starts and ends on Account, after the first sync. */
export async function signIn(page, syncServer, email) {
  await submitSignIn(page, syncServer, email);
  await waitForSync(page);
}
