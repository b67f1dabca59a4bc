import { aPlan, aTask, act } from "../../testing/index.js";
import {
  cleanEmail,
  credentialErrors,
  taskSearch,
  wholeNumberFrom,
} from "../index.js";

const saved = (fields) => act(aPlan(), "saveTask", { id: "gym", ...fields });

test("titles lose stray spaces, and notes get one kind of line end", () => {
  const [task] = saved({
    title: " Cafe\u0301 \u00a0run\n",
    notes: "a\r\nb\r",
  }).tasks;
  expect([task.title, task.notes]).toEqual(["Café run", "a\nb"]);
});

test.each([
  [{ title: " \u200b " }, { title: "Enter a title." }],
  [{ title: "🏃".repeat(80) }, undefined],
  [
    { title: "x".repeat(81) },
    { title: "Keep the title to 80 characters or fewer." },
  ],
  [{ notes: "x".repeat(500) }, undefined],
  [
    { notes: "x".repeat(501) },
    { notes: "Keep the notes to 500 characters or fewer." },
  ],
  [
    { recurrence: { kind: "weekly", days: [] } },
    { recurrence: "Choose at least one day." },
  ],
  [
    { recurrence: { kind: "everyN", n: 0 } },
    { recurrence: "Enter 1 to 365 days." },
  ],
  [
    { recurrence: { kind: "daily" }, endDate: "2027-01-01" },
    { endDate: "The last day can't be before the first." },
  ],
])("task input %# gets its message", (fields, errors) => {
  expect(saved(fields).refusal?.errors).toEqual(errors);
});

test("search ignores case, accents and word order", () => {
  const titles = [
    "Café run",
    "Straße kehren",
    "Løb",
    "ΓΥΜΝΑΣΤΉΡΙΟ",
    "晨跑",
    "İngilizce",
  ];
  const search = taskSearch(titles.map((title) => aTask({ id: title, title })));
  const queries = [
    " RUN cafe",
    "strasse",
    "lob",
    "γυμναστηριο",
    "跑",
    "ingilizce",
  ];
  expect(
    queries.flatMap((query) => search(query).map(({ title }) => title)),
  ).toEqual(titles);
});

test("numbers can be typed in any script", () => {
  expect([" 45 ", "４５", "٤٥", "۴۵", "४५"].map(wholeNumberFrom)).toEqual([
    45, 45, 45, 45, 45,
  ]);
  expect(["", "4.5", "1e2", "-5"].map(wholeNumberFrom)).toEqual([
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
});

test("an address is accepted with capitals and stray spaces", () => {
  const email = cleanEmail("  Name@Example.COM\u00a0");
  expect(email).toBe("name@example.com");
  expect(credentialErrors("signUp", { email, password: "12345" })).toEqual({
    password: "Use at least 6 characters.",
  });
  expect(credentialErrors("reset", { email: "name@example" })).toEqual({
    email: "Enter an address like name@example.com.",
  });
});
