import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from '../../../dev/memoryBackend';
import { createFakeAccountServices } from '../../test/fakes/account';
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeServices } from '../../test/fakes/services';
import { pressControl, typeText } from '../../test/input';
import { renderApp } from '../../test/renderApp';

const EMAIL = 'drummer@example.com';
const SETLISTS = [{ name: 'Friday', songs: [{ name: 'Opener' }] }];

let serverClock;
let backend;

beforeEach(() => {
  jest.useFakeTimers();
  serverClock = createFakeClock();
  backend = createMemoryBackend({ clock: serverClock });
});
afterEach(() => jest.useRealTimers());

async function renderAccount(account = createFakeAccountServices(backend)) {
  const app = await renderApp({ services: createFakeServices({ account }), setlists: SETLISTS });
  await pressControl('open-settings');
  await pressControl('open-account');
  return app;
}

async function submitEmail(email = EMAIL) {
  await typeText('account-email', email);
  await pressControl('account-send-code');
}

async function submitCode(code = backend.outbox.getLastCode(EMAIL)) {
  await typeText('account-code', code);
  await pressControl('account-verify');
}

test('a build without a server address says so', async () => {
  await renderAccount(createFakeAccountServices(null));

  expect(screen.getByText("Sync isn't available in this version")).toBeOnTheScreen();
});

describe('signed out', () => {
  beforeEach(() => renderAccount());

  test('an invalid address shows an error under the field', async () => {
    await submitEmail('drummer');

    expect(screen.getByText(/^Enter one email address/)).toBeOnTheScreen();
  });

  test('the mailed code signs in with the normalized address', async () => {
    await submitEmail(' Drummer@Example.com ');
    await submitCode();

    expect(await screen.findByTestId('account-signed-in-email')).toHaveTextContent(EMAIL);
  });

  test('a code pasted with spaces is accepted', async () => {
    await submitEmail();
    await submitCode([...backend.outbox.getLastCode(EMAIL)].join(' '));

    expect(await screen.findByTestId('account-signed-in-email')).toBeOnTheScreen();
  });

  test('the code field offers one-time-code autofill', async () => {
    await submitEmail();

    expect(screen.getByTestId('account-code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('an expired code shows "Code not valid"', async () => {
    await submitEmail();
    serverClock.advance(600_000);
    await submitCode();

    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  });

  test('an incomplete code is not sent', async () => {
    await submitEmail();
    await submitCode('123');

    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
  });

  test('Resend is enabled after 30 seconds', async () => {
    await submitEmail();

    await act(async () => jest.advanceTimersByTime(29_000));
    expect(screen.getByRole('button', { name: 'Resend code in 1 s' })).toBeDisabled();
    await act(async () => jest.advanceTimersByTime(1000));
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('a code that was sent moments ago can still be entered', async () => {
    await backend.requestCode({ email: EMAIL });
    serverClock.advance(18_000);

    await submitEmail();

    expect(screen.getByText('Resend code in 12 s')).toBeOnTheScreen();
  });

  test('a failed send shows an error and keeps the address', async () => {
    backend.setFailure('mailFailed');

    await submitEmail();

    expect(screen.getByText(/^We couldn't send the email/)).toBeOnTheScreen();
    expect(screen.getByTestId('account-email')).toHaveDisplayValue(EMAIL);
  });
});

describe('signed in', () => {
  let app;
  beforeEach(async () => {
    app = await renderAccount();
    await submitEmail();
    await submitCode();
    await waitFor(() => expect(screen.getByTestId('account-last-sync')).toHaveTextContent(/2027/));
  });

  test.each([
    ['noConnection', /^No connection, try later$/],
    ['rateLimited', /^Too many requests/],
    ['requestTooLarge', /too large for the server/],
    ['accountFull', /^Your account is full/],
    ['unavailable', /^The server has a problem/],
    ['unauthorized', /^Sign in again/],
  ])('a sync that fails with %s says so', async (code, expected) => {
    backend.setFailure(code);

    await pressControl('account-sync-now');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('Sync now is busy while the request is pending', async () => {
    backend.setFailure('timeout');

    // pressControl would wait for the pending request.
    await act(async () => void fireEvent.press(screen.getByTestId('account-sync-now')));

    expect(screen.getByTestId('account-sync-now')).toBeBusy();
  });

  test('Sign out clears the email and keeps local setlists', async () => {
    await pressControl('account-sign-out');

    expect(screen.getByTestId('account-email')).toHaveDisplayValue('');
    expect(app.stores.library.getState().setlists).toMatchObject(SETLISTS);
  });

  test('Delete account can be cancelled', async () => {
    await pressControl('account-delete');
    await pressControl('dialog-cancel');

    const { token } = await app.services.account.credentials.load();
    await expect(backend.checkToken(token)).resolves.toBeUndefined();
  });

  test('a confirmed deletion signs out and keeps local setlists', async () => {
    await pressControl('account-delete');
    await pressControl('dialog-confirm');

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
    expect(app.stores.library.getState().setlists).toMatchObject(SETLISTS);
  });

  test.each([
    ['noConnection', 'No connection, try later'],
    ['unauthorized', 'Your account was not deleted'],
  ])('a deletion that fails with %s says %j', async (code, expected) => {
    backend.setFailure(code);

    await pressControl('account-delete');
    await pressControl('dialog-confirm');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
