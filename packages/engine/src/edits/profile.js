import { editedByPerson } from "../records/versions.js";
import { joinedRanges } from "../schedule/away.js";
import { shiftOf, weekOfShifts } from "../schedule/workHours.js";
import { saveTask } from "./tasks.js";

const NO_LENGTH = "The start and the end can't be the same time.";

const hasNoLength = ({ enabled, start, end }) => enabled && start === end;

const changedSchedule = ({ now, user, workSchedule }, patch) => {
  const blank = { id: "current", userId: user.id, days: weekOfShifts([]) };
  return { schedules: [editedByPerson(workSchedule ?? blank, patch, now)] };
};

export const saveProfile = ({ now, user }, patch) =>
  patch.wakeTime && patch.wakeTime === patch.sleepTime
    ? { errors: { sleepTime: "Waking and bedtime can't be the same time." } }
    : { users: [editedByPerson(user, patch, now)] };

export const saveUsualWeek = (plan, { days }) =>
  days.some(hasNoLength)
    ? { errors: { days: NO_LENGTH } }
    : changedSchedule(plan, {
        days: days.map((day) => ({ weekday: day.weekday, ...shiftOf(day) })),
      });

/** Sets one date's work hours. With no shift, the date follows the usual week again. */
export const saveShiftOn = (plan, { date, shift }) => {
  if (shift && hasNoLength(shift)) return { errors: { overrides: NO_LENGTH } };
  const { [date]: replaced, ...overrides } = plan.workSchedule?.overrides ?? {};
  if (shift) overrides[date] = shiftOf(shift);
  return changedSchedule(plan, { overrides });
};

/** Adds `ranges` of dates away, in place of the stored range `replacing` if given. */
export const saveAway = (plan, { ranges, replacing }) => {
  if (ranges.some(({ from, to }) => to < from)) {
    return { errors: { away: "The last day can't be before the first." } };
  }
  const kept = (plan.user.away ?? []).filter(
    ({ from }) => from !== replacing?.from,
  );
  return saveProfile(plan, { away: joinedRanges([...kept, ...ranges]) });
};

/** A new account's profile, usual week and, if it named one, first task. */
export const finishOnboarding = (plan, { profile, days, task }) => {
  const user = { createdAt: plan.now, ...plan.user, ...profile };
  const changes = {
    ...saveProfile({ ...plan, user }, { ...profile, onboardingDone: true }),
    ...saveUsualWeek({ ...plan, user }, { days }),
  };
  if (changes.errors || !task) return changes;
  const [workSchedule] = changes.schedules;
  return { ...changes, ...saveTask({ ...plan, user, workSchedule }, task) };
};
