// `0.35 - 0.2 >= 0.15` is false in floating point.
const TOLERANCE = 1e-9;

export const isAbove = (value, threshold) => value > threshold + TOLERANCE;

export const isBelow = (value, threshold) => value < threshold - TOLERANCE;

/** A sort key, highest score first, under which equal scores tie. */
export const highestFirst = (score) => -Math.round(score / TOLERANCE);
