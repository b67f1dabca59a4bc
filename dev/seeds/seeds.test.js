import { DAY, HOUR, advise, moveResults } from "@hourkept/engine";
import { ZONE, at } from "@hourkept/engine/testing";
import { livedPlan } from "./livedPlan.js";
import { PEOPLE } from "./people.js";

const distinct = (values) => [...new Set(values)].sort();

test.each([0, 1, 2, 3, 4, 5, 6])(
  "on weekday %i the seeded accounts show every pattern and every move",
  (weekday) => {
    const now = at("2027-01-11 01:00") + weekday * (DAY + 3.5 * HOUR);
    const plans = PEOPLE.map((person) => livedPlan(person, now, ZONE));
    const advice = plans.map((plan) => advise(plan));
    expect(
      distinct(
        advice.flatMap(({ patterns }) => patterns.map(({ kind }) => kind)),
      ),
    ).toEqual(["fakeMorning", "ignoredSlot", "overload", "repeatMiss"]);
    expect(
      distinct(
        advice.flatMap(({ recommendations }) =>
          recommendations.map(({ move }) => move.type),
        ),
      ),
    ).toEqual(["drop", "moveDay", "moveTime", "shorten"]);
    expect(moveResults(plans[0])).toHaveLength(1);
  },
);
