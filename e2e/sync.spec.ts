import { getVisible, loadSetlist, openApp } from './support/app';
import { closeAccount, openAccount, signIn, test, waitForSync } from './support/syncServer';
import { expect } from './support/test';

const SETLIST = {
  name: 'Friday',
  songs: [
    { name: 'Opener', bpm: 96 },
    { name: 'Perché 🥁', bpm: 214, signature: '7/8' },
  ],
};

test.describe.configure({ mode: 'default' });
test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED|status of 401/ });

/** The tests share a server, so each has an account of its own. */
function getEmail() {
  return `drummer-${test.info().testId}@example.com`;
}

async function startDevice(page, syncServer, setlist) {
  await openApp(page);
  if (setlist) await loadSetlist(page, setlist);
  await openAccount(page);
  await signIn(page, syncServer, getEmail());
}

async function syncNow(page) {
  await page.getByTestId('account-sync-now').click();
  await waitForSync(page);
}

/** Starts on Account and returns the Setlist detail screen. */
async function openSetlist(page) {
  await closeAccount(page);
  await getVisible(page, 'open-setlists').click();
  await getVisible(page, 'setlist-row').filter({ hasText: SETLIST.name }).click();
  return page.getByTestId('setlist-detail-screen');
}

/** Starts on Account and ends on Stage. */
async function editFirstTempo(page, bpm) {
  const detail = await openSetlist(page);
  await detail.getByTestId('song-expand').first().click();
  await detail.getByTestId('row-bpm').fill(String(bpm));
  await detail.getByTestId('row-save').click();
  await detail.getByTestId('song-row').first().click();
}

async function readServerTempos({ database }) {
  const rows = await database.query(
    `select record from records join users on users.id = user_id
     where email = $1 and kind = 'song' order by record -> 'position'`,
    [getEmail()],
  );
  return rows.map(({ record }) => record.bpm);
}

async function deleteAccount(page) {
  await page.getByTestId('account-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('account-send-code').waitFor();
}

test('a setlist created on one device appears on a second after it signs in', async ({
  page,
  secondPage,
  syncServer,
}) => {
  await startDevice(page, syncServer);
  await closeAccount(page);
  await loadSetlist(page, SETLIST);
  // Nothing is pressed: the upload follows the change by itself.
  await expect.poll(() => readServerTempos(syncServer), { timeout: 60_000 }).toEqual([96, 214]);

  await startDevice(secondPage, syncServer);

  const detail = await openSetlist(secondPage);
  await expect(detail.getByTestId('song-row-name')).toHaveText(['Opener', 'Perché 🥁']);
});

test('Sync now while offline says so and keeps the local edit', async ({
  page,
  context,
  syncServer,
}) => {
  await startDevice(page, syncServer, SETLIST);
  await context.setOffline(true);
  await editFirstTempo(page, 101);
  await openAccount(page);

  await syncNow(page);

  await expect(page.getByText('No connection, try later')).toBeVisible();
  const detail = await openSetlist(page);
  await expect(detail.getByTestId('song-row-bpm').first()).toHaveText('101');
});

test('an offline edit reaches the other device after reconnecting', async ({
  page,
  context,
  secondPage,
  syncServer,
}) => {
  await startDevice(page, syncServer, SETLIST);
  await startDevice(secondPage, syncServer);
  await context.setOffline(true);
  await editFirstTempo(page, 101);
  await openAccount(page);

  await context.setOffline(false);
  await syncNow(page);
  await syncNow(secondPage);

  const detail = await openSetlist(secondPage);
  await expect(detail.getByTestId('song-row-bpm').first()).toHaveText('101');
});

test('the sign-in survives a reload', async ({ page, syncServer }) => {
  await startDevice(page, syncServer);

  await page.reload();

  await expect(page.getByTestId('account-signed-in-email')).toHaveText(getEmail());
});

test('Sync now refills a server that was restored from an older backup', async ({
  page,
  syncServer,
}) => {
  await startDevice(page, syncServer, SETLIST);
  await syncServer.database.query('delete from records');

  await syncNow(page);

  expect(await readServerTempos(syncServer)).toEqual([96, 214]);
});

test('deleting the account empties the server and keeps local setlists', async ({
  page,
  syncServer,
}) => {
  await startDevice(page, syncServer, SETLIST);

  await deleteAccount(page);

  expect(await readServerTempos(syncServer)).toEqual([]);
  await expect((await openSetlist(page)).getByTestId('song-row')).toHaveCount(2);
});

test('a revoked token asks for a new sign-in', async ({ page, syncServer }) => {
  await startDevice(page, syncServer);
  await syncServer.database.query('delete from sessions');

  await page.getByTestId('account-sync-now').click();

  await expect(page.getByTestId('account-error')).toContainText('Sign in again');
  await expect(page.getByTestId('account-email')).toHaveValue(getEmail());
});
