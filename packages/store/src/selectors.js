import { advise, dateAt, hasPlus, historyOf, monthOf } from "@hourkept/engine";
import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";
import { monthsBetween } from "./months.js";

// The default memoizer would keep a result for every minute that the clock ticks.
const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectNow = (state) => state.device.now;

export const selectAccount = (state) => state.session.account;

const selectUser = (state) => state.records.users[selectAccount(state)?.uid];

export const selectZone = (state) => selectUser(state)?.timeZone ?? "UTC";

export const selectToday = (state) =>
  dateAt(selectNow(state), selectZone(state));

export const selectEntitlement = (state) => state.records.entitlements.current;

export const selectPlus = (state) =>
  hasPlus(selectEntitlement(state), selectNow(state));

export const selectTasksById = (state) => state.records.tasks;

const listOf = (kind) =>
  derive([(state) => state.records[kind]], Object.values);

/** The first block's date, if it is in a month that the phone does not keep. */
export const selectUnkeptFirstDate = ({
  progress: { firstDate, wholeFrom },
}) => (firstDate && monthOf(firstDate) < wholeFrom ? firstDate : undefined);

/** The engine's input. */
export const selectPlan = derive(
  [
    selectNow,
    selectUser,
    (state) => state.records.schedules.current,
    listOf("tasks"),
    listOf("blocks"),
    listOf("recommendations"),
    selectPlus,
    selectUnkeptFirstDate,
  ],
  (
    now,
    user,
    workSchedule,
    tasks,
    blocks,
    recommendations,
    plus,
    firstDate,
  ) => ({
    now,
    user,
    workSchedule,
    tasks,
    blocks,
    recommendations,
    plus,
    firstDate,
  }),
);

/** Shared by every screen that shows the same plan. */
export const adviceFor = lruMemoize(advise, { maxSize: 2 });
export const historyFor = lruMemoize((plan) => historyOf(plan), { maxSize: 2 });

export const selectMonthStatus = (
  { progress: { wholeFrom, months } },
  month,
) => (wholeFrom && month >= wholeFrom ? "whole" : months[month]);

/** Whether every block of a range of dates is here: "whole", "loading" or "failed". */
export const selectRangeStatus = (state, from, to) => {
  const { wholeFrom, firstDate } = state.progress;
  const holdsBlocks = (month) =>
    !wholeFrom || (firstDate && month >= monthOf(firstDate));
  const statuses = monthsBetween(from, to)
    .filter(holdsBlocks)
    .map((month) => selectMonthStatus(state, month));
  if (statuses.includes("failed")) return "failed";
  return statuses.every((status) => status === "whole") ? "whole" : "loading";
};

export const selectSessionLapsed = ({ session: { account, authUid } }) =>
  Boolean(account) && authUid !== undefined && authUid !== account.uid;

export const selectLive = ({ device }) =>
  device.online && device.link === "live";

export const selectOffline = ({ device }) =>
  !device.online || device.link === "lost" || device.stalled;

/** Queued records that hold something a person did, and not only the app. */
export const selectUnsentEdits = derive(
  [(state) => state.queue, (state) => state.records],
  (queue, records) =>
    Object.values(queue).filter(
      ({ kind, id }) => records[kind][id].updatedAt > 0,
    ),
);

export const selectRefused = derive([(state) => state.queue], (queue) =>
  Object.values(queue).filter(({ refused }) => refused),
);

/** Which part of the app to show. */
export const selectStage = (state) => {
  if (state.session.starting) return "starting";
  if (!selectAccount(state)) return "signedOut";
  if (!state.progress.profileKnown) return "loading";
  return selectUser(state)?.onboardingDone ? "planning" : "onboarding";
};
