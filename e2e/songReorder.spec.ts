import { getVisible, loadSetlist, openApp } from './support/app';
import { VIEWPORTS } from './support/browser';
import { createNumberedSetlist, openSetlistDetail } from './support/songList';
import { expect, test } from './support/test';

const POINTER_STEP = 10;

function createMousePointer(page) {
  return {
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    release: () => page.mouse.up(),
  };
}

async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => sendTouch('touchStart', [point]),
    move: (point) => sendTouch('touchMove', [point]),
    release: () => sendTouch('touchEnd', []),
  };
}

async function getCenter(locator) {
  // A trial hover waits until the element has stopped moving.
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getHandleCenter(page, handleIndex) {
  return getCenter(getVisible(page, 'song-drag-handle').nth(handleIndex));
}

/** Leaves the pointer down. */
async function dragVertically(pointer, start, endY) {
  await pointer.press(start);
  const stepCount = Math.ceil(Math.abs(endY - start.y) / POINTER_STEP);
  for (let step = 1; step <= stepCount; step++)
    await pointer.move({ x: start.x, y: start.y + ((endY - start.y) * step) / stepCount });
}

async function dragHandle(page, fromIndex, toIndex, pointer = createMousePointer(page)) {
  const end = await getHandleCenter(page, toIndex);
  await dragVertically(pointer, await getHandleCenter(page, fromIndex), end.y);
  await pointer.release();
}

async function addSong(page, name) {
  await getVisible(page, 'add-song').click();
  await page.getByTestId('song-name').fill(name);
  await page.getByTestId('song-save').click();
}

function expectSongOrder(page, songNumbers) {
  return expect(getVisible(page, 'song-row-name')).toHaveText(
    songNumbers.map((songNumber) => `Song ${songNumber}`),
  );
}

test('a song dragged to the top of a new setlist stays there after a restart', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('open-setlists').click();
  await page.getByTestId('setlists-create').click();
  await page.getByTestId('setlist-name').fill('Friday');
  await page.getByTestId('dialog-confirm').click();
  for (const { name } of createNumberedSetlist(3).songs) await addSong(page, name);

  await dragHandle(page, 2, 0);
  await expectSongOrder(page, [3, 1, 2]);

  await openApp(page);
  await page.getByTestId('open-setlists').click();
  await page.getByTestId('setlist-row').click();
  await expectSongOrder(page, [3, 1, 2]);
});

test('a second drag starts from the order of the first', async ({ page }) => {
  await openSetlistDetail(page, 4);
  await dragHandle(page, 0, 2);
  await expectSongOrder(page, [2, 3, 1, 4]);
  await dragHandle(page, 3, 1);
  await expectSongOrder(page, [2, 4, 3, 1]);
});

test('a click on a handle does not affect the next drag', async ({ page }) => {
  await openSetlistDetail(page, 3);
  await getVisible(page, 'song-drag-handle').first().click();
  await dragHandle(page, 1, 2);
  await expectSongOrder(page, [1, 3, 2]);
});

test('a drag past an expanded row drops at the pointer and keeps the draft', async ({ page }) => {
  await openSetlistDetail(page, 5);
  await getVisible(page, 'song-expand').nth(1).click();
  await page.getByTestId('row-bpm').fill('77');

  // The expanded row has no handle, so handle 2 belongs to song 4.
  await dragHandle(page, 0, 2);

  await expectSongOrder(page, [3, 4, 1, 5]);
  await expect(page.getByTestId('row-bpm')).toHaveValue('77');
});

test("songs can be dragged in Stage's sheet", async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, createNumberedSetlist(3));
  await page.getByTestId('stage-sheet-toggle').click();

  await dragHandle(page, 0, 2);

  await expectSongOrder(page, [2, 3, 1]);
  await expect(page.getByTestId('stage-song-name')).toHaveText('Song 1');
});

test("Next keeps the active row in view in Stage's tablet panel", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page);
  await loadSetlist(page, createNumberedSetlist(30));

  for (let pressCount = 0; pressCount < 15; pressCount++)
    await page.getByTestId('stage-next').click();

  await expect(getVisible(page, 'stage-song-row').filter({ hasText: 'Song 16' })).toBeInViewport({
    ratio: 1,
  });
});

test("Stage's sheet opens at the active song", async ({ page }) => {
  await openSetlistDetail(page, 30);
  await getVisible(page, 'song-row').nth(19).click();
  await page.getByTestId('stage-sheet-toggle').click();
  await expect(getVisible(page, 'stage-song-row').filter({ hasText: 'Song 20' })).toBeInViewport();
});

test('a song added to a long setlist scrolls into view', async ({ page }) => {
  await openSetlistDetail(page, 60);
  await addSong(page, 'Encore');
  await expect(getVisible(page, 'song-row').filter({ hasText: 'Encore' })).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  for (const [pointerName, createPointer] of Object.entries({
    mouse: createMousePointer,
    finger: createTouchPointer,
  })) {
    test(`a ${pointerName} that crosses six rows in one event drops at the pointer`, async ({
      page,
    }) => {
      await openSetlistDetail(page, 8);
      const pointer = await createPointer(page);
      const [start, end] = [await getHandleCenter(page, 7), await getHandleCenter(page, 1)];

      await pointer.press(start);
      await pointer.move(end);
      await pointer.release();

      await expectSongOrder(page, [1, 8, 2, 3, 4, 5, 6, 7]);
    });

    test(`a ${pointerName} held at the bottom edge scrolls the dragged song to the end`, async ({
      page,
    }) => {
      await openSetlistDetail(page, 60);
      const pointer = await createPointer(page);
      const list = getVisible(page, 'song-list');
      const { y, height } = await list.boundingBox();

      // Unlike the first rows, song 16 can leave the render window.
      await dragVertically(pointer, await getHandleCenter(page, 15), y + height - 5);
      await expect
        .poll(() => list.evaluate((node) => node.scrollHeight - node.scrollTop - node.clientHeight))
        .toBeLessThan(1);
      await expect(page.getByTestId('dragged-row').getByText('Song 16')).toBeInViewport();
      await pointer.release();

      await expect(getVisible(page, 'song-row-name').last()).toHaveText('Song 16');
    });
  }

  test('a swipe on the rows scrolls the list without reordering', async ({ page }) => {
    await openSetlistDetail(page, 14);
    const pointer = await createTouchPointer(page);
    const start = await getCenter(getVisible(page, 'song-row').nth(8));

    await dragVertically(pointer, start, start.y - 200);
    await pointer.release();

    await expect(getVisible(page, 'song-row').last()).toBeInViewport();
    await expect(getVisible(page, 'song-row-name').nth(8)).toHaveText('Song 9');
  });
});
