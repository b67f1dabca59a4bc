import { MINUTE } from "./dates.js";

// A span is `{start, end}` in epoch milliseconds, its end excluded.

export const spanOf = ({ start, minutes }) => ({
  start,
  end: start + minutes * MINUTE,
});

export const spansOverlap = (a, b) => a.start < b.end && b.start < a.end;

/** The parts of `spans` that lie inside `bounds`. */
export const clipSpans = (spans, bounds) =>
  spans
    .filter((span) => spansOverlap(span, bounds))
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }));

const withoutCut = (span, cut) =>
  spansOverlap(span, cut)
    ? [
        { start: span.start, end: cut.start },
        { start: cut.end, end: span.end },
      ].filter(({ start, end }) => start < end)
    : [span];

export const subtractSpans = (spans, cuts) =>
  cuts.reduce(
    (left, cut) => left.flatMap((span) => withoutCut(span, cut)),
    spans,
  );

export const fitsInside = (span, spans) =>
  spans.some(({ start, end }) => start <= span.start && span.end <= end);

export const minutesIn = (spans) =>
  spans.reduce((sum, { start, end }) => sum + (end - start) / MINUTE, 0);
