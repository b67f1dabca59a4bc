import { randomUUID } from "node:crypto";
import AxeBuilder from "@axe-core/playwright";
import {
  TODAY,
  ZONE,
  aBlock,
  aTask,
  applied,
  at,
} from "@hourkept/engine/testing";
import { PASSWORD } from "../../dev/seeds/admin.js";
import { livedPlan } from "../../dev/seeds/livedPlan.js";
import { PEOPLE } from "../../dev/seeds/people.js";
import { expect, expectShown, test } from "./fixtures.js";

const AWKWARD_TITLES = {
  long: "Write the quarterly report for the allotment society and send it to the members!",
  emoji: "🏃‍♀️ Run 🎧",
  arabic: "قراءة كتاب جديد",
};

const PLAN = applied(livedPlan(PEOPLE[0], at(`${TODAY} 06:20`), ZONE), {
  tasks: Object.entries(AWKWARD_TITLES).map(([id, title]) =>
    aTask({ id, title }),
  ),
  blocks: [
    aBlock(`${TODAY} 06:30`, { taskId: "long", minutes: 5 }),
    aBlock(`${TODAY} 07:30`, { taskId: "arabic", overLimit: true }),
    ...Object.keys(AWKWARD_TITLES).map((taskId) =>
      aBlock("2027-01-10 12:00", { taskId }),
    ),
  ],
});

// Each screen, with the buttons that lead to it from the one before.
const TOUR = {
  planner: [],
  block: [/^Write the quarterly.*Planned$/],
  skip: ["Skip"],
  "actual time": ["Cancel", /^Gym, /, "Set the actual time"],
  "block editor": ["Cancel", /^Gym, /, "Edit"],
  "delete dialog": ["Cancel", /^Gym, /, "Delete"],
  "running late": ["Cancel", "Close", "Running late"],
  "fix my day": ["Cancel", "Fix my day"],
  explanation: ["Close", /^Move ‘Gym’/],
  "counted blocks": [/counted$/],
  "day hours": ["Close", "Close", /work hours$/],
  "go to date": ["Cancel", /Go to a date$/],
  "catch up": ["Cancel", /Catch up$/],
  "not placed": ["Close", "1 block not placed"],
  paywall: ["Upgrade"],
  library: ["Close", "Close", { tab: "Tasks" }],
  "task editor": [/^Gym/],
  receipts: ["Cancel", { tab: "Receipts" }],
  recap: [/^Weekly recap/, "Previous week"],
  days: ["Close", "Jump to the days"],
  "day receipt": [/^Yesterday/],
  settings: ["Close", { tab: "Settings" }],
  "work schedule": [/^Work schedule/, /^Monday/],
  "waking hours": ["Cancel", /^Waking hours/],
  "time zone": ["Cancel", /^Time zone/],
  away: ["Cancel", /^Dates away/],
  "away editor": ["Add dates"],
  "own data": ["Cancel", "Close", /^Your data/],
  "delete account": ["Close", "Delete account"],
  "sign in": ["Close", "Sign out"],
};

const LOOKS = [
  {
    colorScheme: "light",
    viewport: { width: 320, height: 568 },
    locale: "en-US",
  },
  {
    colorScheme: "dark",
    viewport: { width: 390, height: 844 },
    reducedMotion: "no-preference",
  },
];

for (const look of LOOKS) {
  test(`every screen passes axe in ${look.colorScheme} at ${look.viewport.width} wide`, async ({
    signedIn,
  }, testInfo) => {
    test.slow();
    const phone = await signedIn(PLAN, look);
    const { page } = phone;
    const findings = [];
    const inspect = async (name) => {
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      findings.push(
        ...serious.map(
          ({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`,
        ),
      );
    };

    await expectShown(phone.button("Fix my day"));
    for (const [name, steps] of Object.entries(TOUR)) {
      for (const step of steps)
        await (step.tab ? phone.goTo(step.tab) : phone.tap(step));
      await inspect(name);
    }
    await phone.tap("Create an account");
    await phone.fill({
      "E-mail": `${randomUUID()}@example.com`,
      Password: PASSWORD,
    });
    for (const [index, button] of ["Sign up", "Next", "Next"].entries()) {
      await phone.tap(button);
      await expectShown(phone.text(`Step ${index + 1} of 3`));
      await inspect(`onboarding ${index + 1}`);
    }
    expect(findings).toEqual([]);
  });
}
