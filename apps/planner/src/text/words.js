export const countOf = (count, noun) =>
  `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;

export const percentText = (percent) => `${Math.round(percent)}%`;

/** The parts that are present, on one line. */
export const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** A block can arrive a moment before its task does. */
export const titleOf = (task) => task?.title ?? "Untitled";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const LONGEST_INLINE = 30;

/** A title for use inside a sentence: short, and unable to reorder its neighbours. */
export const inlineTitleOf = (task) => {
  const letters = [...titleOf(task)];
  const title =
    letters.length > LONGEST_INLINE
      ? `${letters
          .slice(0, LONGEST_INLINE - 1)
          .join("")
          .trim()}…`
      : titleOf(task);
  return RIGHT_TO_LEFT.test(title) ? `\u2068${title}\u2069` : title;
};
