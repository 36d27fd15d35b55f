/** Records what the beat bar inside `screenTestId` draws, with the timestamp of each frame. */
export async function startBeatBarRecorder(page, screenTestId = 'stage-screen') {
  const beatBar = page.getByTestId(screenTestId).getByTestId('beat-bar');
  await beatBar.evaluate((element) => {
    const pendulum = element.querySelector('[data-testid="beat-pendulum"]');
    const flashes = [...element.querySelectorAll('[data-testid^="beat-flash-"]')];
    window.beatBarFrames = [];
    new MutationObserver(() => {
      const litFlash = flashes.find(({ style }) => Number(style.opacity) > 0);
      window.beatBarFrames.push({
        timestampMs: document.timeline.currentTime,
        pendulumX: new DOMMatrix(pendulum.style.transform).e,
        flashName: litFlash?.dataset.testid.replace('beat-flash-', '') ?? null,
      });
    }).observe(element, { subtree: true, attributeFilter: ['style'] });
  });
}

export function readBeatBarFrames(page) {
  return page.evaluate(() => window.beatBarFrames);
}

/** Returns the first frame of each flash. */
export function findFlashFrames(frames) {
  return frames.filter(
    ({ flashName }, index) => flashName && flashName !== frames[index - 1]?.flashName,
  );
}
