const STEPS_PER_SEGMENT = 4;
const REST_DURATION_MS = 120;

/**
 * Returns a function from `[x, y]` fractions of the element to page coordinates.
 * With `aspectRatio`, the fractions refer to an image of that shape centred inside the element.
 */
export const getPointMapper = async (locator, aspectRatio?) => {
  await locator.tap({trial: true});
  const box = await locator.boundingBox();
  const width = aspectRatio ? Math.min(box.width, box.height * aspectRatio) : box.width;
  const height = aspectRatio ? width / aspectRatio : box.height;
  return ([x, y]) => ({
    x: box.x + box.width / 2 + (x - 0.5) * width,
    y: box.y + box.height / 2 + (y - 0.5) * height,
  });
};

const interpolatePath = path =>
  path.slice(1).flatMap((end, index) =>
    Array.from({length: STEPS_PER_SEGMENT}, (_, step) => {
      const start = path[index];
      const fraction = (step + 1) / STEPS_PER_SEGMENT;
      return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
    }),
  );

/** Moves one finger along each of `paths` at the same time. The paths must be equally long. */
export const dragTouch = async (page, ...paths) => {
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  const movePaths = paths.map(interpolatePath);

  await dispatchTouch(
    'touchStart',
    paths.map(path => path[0]),
  );
  for (const index of movePaths[0].keys()) {
    await dispatchTouch(
      'touchMove',
      movePaths.map(path => path[index]),
    );
  }
  // The finger rests before it lifts. Chromium would otherwise start a fling and swallow the next tap.
  await page.waitForTimeout(REST_DURATION_MS);
  await dispatchTouch('touchEnd', []);
  await client.detach();
};
