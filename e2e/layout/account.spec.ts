import { loadSetlist, openApp } from '../support/app';
import { pressControls } from './actions';
import { test } from './test';
import { LONG_EMAIL, UNBROKEN_SETLIST } from './userData';

// EXPO_PUBLIC_API_URL in `npm run build:test`.
const API_URL = 'http://127.0.0.1:4310';

/** Answers as if another device had edited each uploaded song a second later. */
function replyWithLaterEdits(route) {
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  const songs = route
    .request()
    .postDataJSON()
    .songs.map((song) => ({ ...song, bpm: 60, updatedAt }));
  return route.fulfill({ json: { since: updatedAt, hasMore: false, setlists: [], songs } });
}

async function requestCode(page) {
  await page.goto('/account');
  await page.getByTestId('account-email').fill(LONG_EMAIL);
  await pressControls(page, 'account-send-code');
}

async function signIn(page) {
  await requestCode(page);
  await page.getByTestId('account-code').fill('123456');
  await pressControls(page, 'account-verify');
  await page.getByTestId('account-last-sync').getByText(/\d{4}/).waitFor();
}

function acceptCode(page, userId) {
  return page.route(`${API_URL}/auth/verify`, (route) =>
    route.fulfill({ json: { token: 'token', userId } }),
  );
}

function refuseRequests(page, status, error) {
  return page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status, json: { error, message: error } }),
  );
}

test.use({ expectedConsoleError: /Failed to load resource/ });

test.beforeEach(async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 204 }));
  await acceptCode(page, 'user');
  await page.route(`${API_URL}/sync`, replyWithLaterEdits);
});

test('the sign-in forms with their errors', async ({ page, checkState }) => {
  await page.goto('/account');
  await pressControls(page, 'account-send-code');
  await checkState('account-email');
  await requestCode(page);
  await pressControls(page, 'account-verify');
  await checkState('account-code');
});

test('a signed-in account whose sync is refused', async ({ page, checkState }) => {
  await signIn(page);
  await refuseRequests(page, 413, 'accountFull');
  await pressControls(page, 'account-sync-now');
  await checkState('account-error');
  await refuseRequests(page, 500, 'serverError');
  await pressControls(page, 'account-delete', 'dialog-confirm');
  await page.getByTestId('account-delete-dialog').getByTestId('account-error').waitFor();
  await checkState('account-delete-dialog');
});

test('setlists of another account', async ({ page, checkState }) => {
  await openApp(page);
  await loadSetlist(page, UNBROKEN_SETLIST);
  await signIn(page);
  await pressControls(page, 'account-sign-out');
  await page.getByTestId('account-email').waitFor();
  await acceptCode(page, 'second-user');
  await signIn(page);
  await page.getByText(/belongs to another account/).waitFor();
  await checkState('account-sync-now');
});

test('an expired sign-in', async ({ page, checkState }) => {
  await signIn(page);
  await refuseRequests(page, 401, 'unauthorized');
  await pressControls(page, 'account-sync-now');
  await checkState('account-email');
});

test('a version that sync replaced', async ({ page, checkState }) => {
  await openApp(page);
  await loadSetlist(page, UNBROKEN_SETLIST);
  await signIn(page);
  await pressControls(page, 'header-back', 'open-setlists', 'setlist-row');
  await pressControls(page, 'song-expand', 'row-open-editor', 'song-signature-3/4');
  await pressControls(page, 'song-group-versions');
  await checkState('song-version-restore');
  await pressControls(page, 'song-version-restore');
  await checkState('dialog-confirm');
});

test.describe(() => {
  test.use({ bundleEdits: { [API_URL]: '' } });

  test('a build without a server address', async ({ page, checkState }) => {
    await page.goto('/account');
    await page.getByText(/^Sync isn.t available/).waitFor();
    await checkState('account-screen');
  });
});
