import { readTypedLine } from "./index.js";

// It is Monday night in UTC, and already 08:30 on Tuesday 12 January in the account's zone.
const read = (line) =>
  readTypedLine(
    { now: Date.parse("2027-01-11T23:30Z"), user: { timeZone: "Asia/Tokyo" } },
    line,
  );

test.each([
  [
    "Dentist tomorrow 3pm 45m",
    { title: "Dentist", date: "2027-01-13", clock: "15:00", minutes: 45 },
  ],
  [
    "  DENTIST  Tomorrow ３PM",
    { title: "DENTIST", date: "2027-01-13", clock: "15:00" },
  ],
  ["Gym 45m", { title: "Gym", minutes: 45 }],
  ["Gym on monday at 7", { title: "Gym", date: "2027-01-18", clock: "07:00" }],
  ["Gym fri", { title: "Gym", date: "2027-01-15" }],
  ["Gym today 12:30am", { title: "Gym", date: "2027-01-12", clock: "00:30" }],
  ["Gym 12:30pm", { title: "Gym", clock: "12:30" }],
  ["Call the bank at 3", { title: "Call the bank", clock: "15:00" }],
  ["Meeting 3-4pm", { title: "Meeting", clock: "15:00", minutes: 60 }],
  ["Yoga for 1.5 hours", { title: "Yoga", minutes: 90 }],
  ["Yoga 1h30", { title: "Yoga", minutes: 90 }],
  ["Tea in 20 min", { title: "Tea", date: "2027-01-12", clock: "08:50" }],
  ["Film tonight", { title: "Film", date: "2027-01-12", clock: "20:00" }],
  ["Tax 15 March 9:30", { title: "Tax", date: "2027-03-15", clock: "09:30" }],
  ["Sun salutation 7am", { title: "Sun salutation", clock: "07:00" }],
  [
    "Swim 400m tomorrow 7am 1h",
    { title: "Swim 400m", date: "2027-01-13", clock: "07:00", minutes: 60 },
  ],
])("%s", (line, fields) => {
  expect(read(line)).toEqual(fields);
});

test.each([
  "Read 20 pages",
  "Sun salutation",
  "Sunday roast",
  "Study SAT",
  "Morning run",
  "Run 400m",
  "1:1 with the team",
  "Chapter 3-4",
  "1/2 marathon",
  "May report",
  "30 day challenge",
  "7 minute workout",
  "3D printing",
  "Look at 3 flats",
  "Plan next week",
  "Today's news",
  "Apocalypse Now",
  "Second draft",
  "tomorrow",
  "晨跑",
])("%s stays whole", (title) => {
  expect(read(title)).toBeNull();
});
