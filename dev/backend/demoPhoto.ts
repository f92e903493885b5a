import { PNG } from 'pngjs';

const WIDTH = 900;
const HEIGHT = 600;
const RIDGE_COUNT = 5;

function getRidgeY(x: number, ridgeIndex: number, seed: number): number {
  const phase = seed * 2.3 + ridgeIndex * 1.7;
  return (
    HEIGHT * (0.42 + ridgeIndex * 0.11) +
    42 * Math.sin(x / 150 + phase) +
    16 * Math.sin(x / 53 + phase * 3) +
    4 * Math.sin(x / 17 + phase * 5)
  );
}

function getBrightness(x: number, y: number, seed: number): number {
  for (let ridgeIndex = RIDGE_COUNT - 1; ridgeIndex >= 0; ridgeIndex--) {
    const depth = y - getRidgeY(x, ridgeIndex, seed);
    if (depth > 0) {
      return 165 - ridgeIndex * 37 + Math.min(depth, 120) * 0.25;
    }
  }
  const sunDistance = Math.hypot(x - (250 + ((seed * 190) % 450)), y - 130);
  return sunDistance < 38 ? 245 : 205 - sunDistance * 0.1 + y * 0.1;
}

/** Draws a grainy black-and-white landscape as a PNG file. */
export function drawDemoPhoto(seed: number): Buffer {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const offset = (y * WIDTH + x) * 4;
      const grain = (Math.random() - 0.5) * 18;
      image.data.fill(getBrightness(x, y, seed) + grain, offset, offset + 3);
      image.data[offset + 3] = 255;
    }
  }
  return PNG.sync.write(image);
}
