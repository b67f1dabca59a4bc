import { weekOfShifts } from "@hourkept/engine";

const WEEKDAYS = [0, 1, 2, 3, 4];
const daily = { kind: "daily" };
const weekdays = { kind: "weekdays" };
const weekly = (...days) => ({ kind: "weekly", days });

/**
 * The seeded accounts. A habit is `[title, time, minutes, recurrence, outcomes]`.
 * Its outcomes repeat back through time from the latest: d is done, m missed and
 * s skipped. An errand is `[title, days from today, time, minutes]`.
 */
export const PEOPLE = [
  {
    email: "free@hourkept.test",
    about: "Free plan, office hours, five weeks of history",
    days: weekOfShifts(WEEKDAYS),
    habits: [
      ["Gym", "07:00", 60, weekdays, "mmdmsm"],
      ["Spanish practice", "08:00", 30, weekdays, "ddddsddddm"],
      ["Walk the dog", "18:00", 30, daily, "ddddddddds"],
      ["Read", "21:30", 30, daily, "ddmdddsd"],
      ["Meal prep", "15:00", 60, weekly(6), "dddm"],
    ],
    tookAdviceOn: "Spanish practice",
    errands: [["Call the bank", 2, "17:15", 15]],
  },
  {
    email: "plus@hourkept.test",
    about: "Plus, with days that hold too much",
    plus: true,
    days: weekOfShifts(WEEKDAYS, "09:00", "18:00"),
    habits: [
      ["Stretch", "07:15", 15, daily, "ddddddddm"],
      ["Journal", "07:45", 20, daily, "dddsdddddd"],
      ["Run", "18:15", 45, daily, "ddddddmdddd"],
      ["Cook dinner", "19:15", 45, daily, "d"],
      ["Side project", "20:30", 30, daily, "dddddddddddms"],
      ["Guitar", "22:00", 20, daily, "mmsmmmd"],
    ],
    errands: [
      ["Book flights", 1, "20:00", 20],
      ["Fix the bike", 1, "22:30", 30],
      ["Tax return", 3, "20:00", 180],
      ["Clear the garage", 5, "18:30", 90],
      ["Build the shelves", 5, "20:00", 90],
      ["Paint the hallway", 5, "21:30", 90],
    ],
    longShiftsIn: [3, 5],
  },
  {
    email: "night@hourkept.test",
    about: "Free plan, night shifts from 22:00 to 06:00",
    days: weekOfShifts([1, 2, 3, 4, 5], "22:00", "06:00"),
    waking: { wakeTime: "14:00", sleepTime: "07:00" },
    habits: [
      ["Study", "14:00", 45, daily, "mmsmdmm"],
      ["Swim", "17:00", 45, weekly(0, 2, 4), "ddddm"],
      ["Cook", "19:00", 45, daily, "dddddds"],
      ["Tidy up", "20:30", 20, daily, "dddmdd"],
    ],
    errands: [],
  },
];
