import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

/** Repeatable random draws. */
export const seededRandom = (seed) => {
  const generator = mersenne(seed);
  const between = (low, high) => low + (high - low) * uniformFloat64(generator);
  const below = (count) => Math.floor(between(0, count));
  return {
    between,
    below,
    chance: (probability) => between(0, 1) < probability,
    oneOf: (items) => items[below(items.length)],
  };
};
