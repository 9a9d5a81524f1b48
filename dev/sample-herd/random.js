import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v7 as uuidV7 } from 'uuid';

const MILLISECONDS_PER_DAY = 86_400_000;
const FRACTION_STEPS = 1_000_000;

export function createRandom(seed) {
  const generator = mersenne(seed);

  function drawInteger(min, max) {
    return uniformInt(generator, min, max);
  }

  function drawFraction() {
    return drawInteger(0, FRACTION_STEPS - 1) / FRACTION_STEPS;
  }

  /** Bell-shaped, and never further than three standard deviations from `mean`. */
  function drawNormal(mean, standardDeviation) {
    return mean + (drawFraction() + drawFraction() + drawFraction() - 1.5) * 2 * standardDeviation;
  }

  /** An id such as a phone would have made at some time on `day`. */
  function drawId(day) {
    return uuidV7({
      msecs: Date.parse(day) + drawInteger(0, MILLISECONDS_PER_DAY - 1),
      random: Uint8Array.from({ length: 16 }, () => drawInteger(0, 255)),
    });
  }

  return {
    drawInteger,
    drawFraction,
    drawNormal,
    drawId,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
