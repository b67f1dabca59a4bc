import { HOUR, clipSpans, spanOf } from "@hourkept/engine";
import { TAP_SIZE } from "@hourkept/ui";

export const MAX_TEXT_SCALE = 1.6;
export const CARD_GAP = 2;

/** How a day is drawn. Half an hour is exactly one tappable card tall. */
export const scaleOf = (day, fontScale) => {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const minHeight = (TAP_SIZE + CARD_GAP) * textScale;
  const hourHeight = 2 * minHeight;
  const yOf = (instant) => ((instant - day.start) / HOUR) * hourHeight;
  return {
    day,
    textScale,
    minHeight,
    hourHeight,
    gutter: 56 * textScale,
    height: yOf(day.end),
    yOf,
    /** The parts of spans that lie in this day, as `{top, height}`. */
    boxesOf: (spans) =>
      clipSpans(spans, day).map(({ start, end }) => ({
        top: yOf(start),
        height: yOf(end) - yOf(start),
      })),
  };
};

/**
 * Gives each block, earliest first, a `top`, a `height` and one `column` of
 * `columns`. Cards that would cover each other sit side by side, including short
 * ones that only do so because they are drawn tall enough to tap.
 */
export const layOut = (blocks, { boxesOf, minHeight }) => {
  const clusters = [];
  for (const block of blocks) {
    const [{ top, height: trueHeight }] = boxesOf([spanOf(block)]);
    const height = Math.max(trueHeight, minHeight);
    const isClear = (bottom) => bottom <= top + 0.01;
    if (clusters.at(-1)?.bottoms.every(isClear) ?? true)
      clusters.push({ bottoms: [], cards: [] });
    const { bottoms, cards } = clusters.at(-1);
    const column = bottoms.some(isClear)
      ? bottoms.findIndex(isClear)
      : bottoms.length;
    bottoms[column] = top + height;
    cards.push({ block, top, height, column });
  }
  return clusters.flatMap(({ bottoms, cards }) =>
    cards.map((card) => ({ ...card, columns: bottoms.length })),
  );
};
