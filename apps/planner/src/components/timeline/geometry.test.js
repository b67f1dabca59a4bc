import { daySpan } from "@hourkept/engine";
import { TODAY, ZONE, aBlock } from "@hourkept/engine/testing";
import { layOut, scaleOf } from "./geometry";

const cardsFor = (...slots) =>
  layOut(
    slots.map(([clock, minutes]) => aBlock(`${TODAY} ${clock}`, { minutes })),
    scaleOf(daySpan(TODAY, ZONE), 1),
  ).map(({ column, columns, height }) => [column, columns, height]);

test("overlapping blocks sit side by side, and the next clear one gets the full width", () => {
  expect(
    cardsFor(["09:00", 90], ["09:30", 30], ["10:00", 30], ["10:30", 30]),
  ).toEqual([
    [0, 2, 138],
    [1, 2, 46],
    [1, 2, 46],
    [0, 1, 46],
  ]);
});

test("five-minute blocks stay tappable without covering each other", () => {
  expect(cardsFor(["09:00", 5], ["09:05", 5])).toEqual([
    [0, 2, 46],
    [1, 2, 46],
  ]);
});
