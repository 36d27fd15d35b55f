import { VIEWPORTS } from '../support/browser';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SAFE_AREA_INSETS = {
  tablet: { top: 24, bottom: 20 },
  portraitTablet: { top: 24, bottom: 20 },
  landscapePhone: { left: 47, right: 47, bottom: 21 },
  smallPhone: { top: 24 },
  phone: { top: 47, bottom: 34 },
};

/** `phone` is last, because the tours navigate at that size. */
export const DEVICE_NAMES = Object.keys(SAFE_AREA_INSETS);

/** Returns a function that applies a device's size and safe area to `page`. */
export async function createDeviceEmulator(page) {
  const session = await page.context().newCDPSession(page);
  return async (deviceName) => {
    const insets = { ...NO_INSETS, ...SAFE_AREA_INSETS[deviceName] };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(VIEWPORTS[deviceName]);
    await page.waitForFunction(
      (top) => document.querySelector('[role=main]')?.style.paddingTop === `${top}px`,
      insets.top,
    );
    // A resize event comes with the next frame, and React renders after it.
    await page.evaluate(async () => {
      for (let frameCount = 0; frameCount < 2; frameCount++)
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    });
  };
}
