import sharp from 'sharp';
import { expo } from '../../../app.json';

/** How far the drawing reaches from the image's center, as a share of the image's side. */
async function reach(path, topShare = 1) {
  const { data, info } = await sharp(path)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width: side } = info;
  const { floor, hypot, max } = Math;
  return data
    .subarray(0, data.length * topShare)
    .reduce(
      (far, alpha, at) =>
        alpha === 0
          ? far
          : max(far, hypot((at % side) / side - 0.5, floor(at / side) / side - 0.5)),
      0
    );
}

test('the store icon is 1024 px square, with no transparency', async () => {
  expect(await sharp(expo.icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each(['foregroundImage', 'monochromeImage'])(
  "the head in %s fills Android's 66 dp safe circle",
  async (layer) => {
    // The chest runs off the bottom on purpose, so only the part above the neck is measured.
    const diameter = 2 * 108 * (await reach(expo.android.adaptiveIcon[layer], 0.72));
    expect(diameter).toBeGreaterThan(56);
    expect(diameter).toBeLessThanOrEqual(66);
  }
);

test("the splash fits inside Android's 192 dp circular mask", async () => {
  const [, { image, imageWidth }] = expo.plugins.find(([name]) => name === 'expo-splash-screen');
  expect(2 * imageWidth * (await reach(image))).toBeLessThanOrEqual(192);
});
