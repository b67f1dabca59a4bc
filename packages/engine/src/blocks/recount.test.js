import fc from "fast-check";
import { aBlock } from "../../testing/index.js";
import { isPlaced, recountDay, upserted } from "../index.js";

const dayOf = (count) =>
  Array.from({ length: count }, (_, index) =>
    aBlock("2027-01-12 12:00", { id: `b${index}`, storedAt: index }),
  );

const arriving = (blocks, id, arrivedAt) =>
  blocks.map((block) =>
    block.id === id
      ? { ...block, arrivedAt: arrivedAt ?? block.storedAt }
      : block,
  );

test("triggers in any order, and repeated, leave the first five placed", () => {
  const ids = dayOf(12).map(({ id }) => id);
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...ids, ...ids], { minLength: 24 }),
      (triggers) => {
        let blocks = dayOf(12);
        for (const id of triggers) {
          const flips = recountDay(arriving(blocks, id));
          blocks = upserted(
            blocks,
            flips.map(({ arrivedAt, ...block }) => ({
              ...block,
              overLimit: !block.overLimit,
            })),
          );
        }
        expect(blocks.filter(isPlaced).map(({ id }) => id)).toEqual(
          ids.slice(0, 5),
        );
      },
    ),
    { seed: 3 },
  );
});

test("an old block moved onto a full day is the one that goes over", () => {
  expect(recountDay(arriving(dayOf(6), "b0", 99))).toMatchObject([
    { id: "b0" },
  ]);
});

test("a removal gives its place to the block that has waited longest", () => {
  const blocks = dayOf(6).map((block, index) => ({
    ...block,
    overLimit: index >= 4,
  }));
  expect(recountDay(blocks)).toMatchObject([{ id: "b4" }]);
});

test("a block made under Plus hands its place to its successor, and no other does", () => {
  const [first, ...rest] = arriving(dayOf(9), "b8");
  const blocks = [
    { ...first, status: "rescheduled", rescheduledToId: "b8" },
    ...rest,
  ];
  expect(recountDay(blocks, 7.5)).toEqual([]);
  expect(recountDay(blocks, 0)).toMatchObject([{ id: "b8" }]);
  expect(recountDay([first, ...rest], 7.5)).toMatchObject([{ id: "b8" }]);
});
