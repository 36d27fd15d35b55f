import { getVisible, loadSetlist, openApp } from './support/app';
import { expect, test } from './support/test';

const GIG = { name: 'Gig', songs: [{ name: 'Opener' }, { name: 'Ballad' }] };
const WEDDING = { name: 'Wedding', songs: [{ name: 'Waltz' }] };

async function openFirstSetlist(page) {
  await getVisible(page, 'open-setlists').click();
  await getVisible(page, 'setlist-row').first().click();
}

async function startOnGig(page) {
  await openApp(page);
  await loadSetlist(page, GIG);
  await openFirstSetlist(page);
}

async function typeSongName(page, songIndex, name) {
  await getVisible(page, 'song-expand').nth(songIndex).click();
  await getVisible(page, 'row-name').fill(name);
}

async function expectNamesAfterRelaunch(page, expectedNames) {
  await openApp(page);
  await openFirstSetlist(page);
  await expect(getVisible(page, 'song-row-name')).toHaveText(expectedNames);
}

/** Uses up the browser's real quota, to the last character. */
function fillStorage(page) {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // The next iteration tries half the length.
      }
    }
  });
}

test('a reload in the same task as a save loses nothing', async ({ page }) => {
  await startOnGig(page);
  await typeSongName(page, 0, 'Encore');
  await Promise.all([
    page.waitForEvent('load'),
    getVisible(page, 'row-save').evaluate((button) => {
      button.click();
      location.reload();
    }),
  ]);
  await expectNamesAfterRelaunch(page, ['Encore', 'Ballad']);
});

test('a failed save is shown and is retried without the user', async ({ page }) => {
  await startOnGig(page);
  const originalSetItem = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('Write failed');
    };
    return setItem;
  });
  await typeSongName(page, 0, 'Encore');
  await getVisible(page, 'row-save').click();
  await expect(getVisible(page, 'storage-save-failed')).toContainText('Changes not saved');

  await originalSetItem.evaluate((setItem) => void (Storage.prototype.setItem = setItem));
  await expect(getVisible(page, 'storage-save-failed')).toBeHidden();
  await expectNamesAfterRelaunch(page, ['Encore', 'Ballad']);
});

test('with storage full, a reload asks first and the saved setlist is intact', async ({ page }) => {
  await startOnGig(page);
  await fillStorage(page);
  await typeSongName(page, 0, 'A much longer name');
  await getVisible(page, 'row-save').click();
  await expect(getVisible(page, 'storage-save-failed')).toBeVisible();

  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await expectNamesAfterRelaunch(page, ['Opener', 'Ballad']);
  expect(dialogTypes).toEqual(['beforeunload']);
});

test('a corrupt setlist is reported and kept, and the others still work', async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, GIG);
  await loadSetlist(page, WEDDING);
  const corruptKey = await page.evaluate(() => {
    const [key] = Object.entries(localStorage).find(
      ([name, text]) => name.startsWith('setlist:') && text.includes('Wedding'),
    );
    localStorage.setItem(key, '{"version":1,"id');
    return key;
  });

  await openApp(page);
  await expect(getVisible(page, 'storage-unreadable')).toContainText("1 setlist can't be opened");
  await openFirstSetlist(page);
  await typeSongName(page, 0, 'Encore');
  await getVisible(page, 'row-save').click();

  await expectNamesAfterRelaunch(page, ['Encore', 'Ballad']);
  expect(await page.evaluate((key) => localStorage.getItem(key), corruptKey)).toBe(
    '{"version":1,"id',
  );
});

test('the app opens and says so when the browser blocks storage', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    });
  });
  await openApp(page);
  await loadSetlist(page, GIG);
  await expect(getVisible(page, 'stage-song-name')).toHaveText('Opener');
  await expect(getVisible(page, 'storage-save-failed')).toBeVisible();
});

test('two tabs that edit one setlist keep both edits', async ({ page, context }) => {
  await startOnGig(page);
  const otherTab = await context.newPage();
  await openApp(otherTab);
  await openFirstSetlist(otherTab);

  await typeSongName(page, 0, 'First tab');
  await typeSongName(otherTab, 1, 'Second tab');
  await Promise.all([page, otherTab].map((tab) => getVisible(tab, 'row-save').click()));

  await expect(getVisible(page, 'song-row-name').last()).toHaveText('Second tab');
  await expect(getVisible(otherTab, 'song-row-name').first()).toHaveText('First tab');
  await expectNamesAfterRelaunch(page, ['First tab', 'Second tab']);
});

test('without an account the app requests nothing but its own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await page.clock.install();
  await startOnGig(page);
  await typeSongName(page, 0, 'Encore');
  await getVisible(page, 'row-save').click();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.clock.fastForward('10:00');
  await expectNamesAfterRelaunch(page, ['Encore', 'Ballad']);

  const isAppFile = (request) =>
    new URL(request.url()).origin === baseURL &&
    !['fetch', 'xhr', 'ping'].includes(request.resourceType());
  expect(requests.some(isAppFile)).toBe(true);
  expect(requests.filter((request) => !isAppFile(request)).map((request) => request.url())).toEqual(
    [],
  );
});
