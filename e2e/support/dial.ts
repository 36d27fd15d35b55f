const GRIP_RADIUS_RATIO = 0.43;

/** Drags the dial's rim from twelve o'clock through `degrees`, clockwise positive. */
export async function turnDial(page, degrees, stepCount = 30) {
  const { x, y, width } = await page.getByTestId('stage-dial').boundingBox();
  const moveToAngle = (angle) =>
    page.mouse.move(
      x + width * (0.5 + GRIP_RADIUS_RATIO * Math.sin((angle * Math.PI) / 180)),
      y + width * (0.5 - GRIP_RADIUS_RATIO * Math.cos((angle * Math.PI) / 180)),
    );
  await moveToAngle(0);
  await page.mouse.down();
  for (let step = 1; step <= stepCount; step += 1) await moveToAngle((degrees * step) / stepCount);
  await page.mouse.up();
}
