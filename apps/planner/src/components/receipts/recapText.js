import { sumOf } from "@hourkept/engine";
import { countOf, joined } from "../../text/words";

/** "6 of 10 blocks done · 2 still to come" */
export const progressText = (days) => {
  const [done, blocks, open] = ["done", "blocks", "open"].map((key) =>
    sumOf(days, (day) => (day.away ? 0 : day[key])),
  );
  return blocks
    ? joined(
        `${done} of ${countOf(blocks, "block")} done`,
        open && `${open} still to come`,
      )
    : "No blocks yet";
};

export const changeText = (recap, before) => {
  if (!before?.plannedMin) return null;
  const points =
    Math.round(recap.completionPct) - Math.round(before.completionPct);
  if (!points) return "The same as the week before";
  return `${points > 0 ? "Up" : "Down"} ${countOf(Math.abs(points), "point")} from the week before`;
};
