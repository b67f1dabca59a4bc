import { proposeWakingHours, dateAt } from "@hourkept/engine";
import {
  operations,
  preferencesChanged,
  selectAccount,
  selectNow,
} from "@hourkept/store";
import { dequal } from "dequal/lite";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { phoneLocale } from "../../device/locale";
import { useFields } from "../../hooks/useFields";
import { OFFICE_WEEK } from "../fields/UsualWeekField";
import { formValuesOf, taskFieldsOf } from "../tasks/taskForm";

const WEEK_STEP = 1;

/** The three steps' values. Nothing is stored until the last one is finished or skipped. */
export const useOnboarding = () => {
  const dispatch = useDispatch();
  const { uid, email } = useSelector(selectAccount);
  const now = useSelector(selectNow);
  const [step, setStep] = useState(0);
  const form = useFields(() => ({
    id: randomUUID(),
    timeZone: phoneLocale().zone,
    days: OFFICE_WEEK,
    ...proposeWakingHours(OFFICE_WEEK),
    ...formValuesOf(dateAt(now, phoneLocale().zone)),
  }));
  const { id, timeZone, days, wakeTime, sleepTime } = form.values;

  useEffect(() => {
    if (Platform.OS !== "android" || step === 0) return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        setStep(step - 1);
        return true;
      },
    );
    return () => subscription.remove();
  }, [step]);

  const finish = (task) => {
    const profile = { id: uid, email, timeZone, wakeTime, sleepTime };
    dispatch(preferencesChanged({ declinedZone: phoneLocale().zone }));
    const { errors } = dispatch(
      operations.finishOnboarding({ profile, days, task }),
    );
    if (!errors) return;
    form.setErrors(errors);
    if (errors.days || errors.sleepTime) setStep(WEEK_STEP);
  };

  return {
    step,
    setStep,
    form,
    /** Waking hours follow the week, until they are set by hand. */
    handleWeek: (next) => {
      const proposed = dequal(
        { wakeTime, sleepTime },
        proposeWakingHours(days),
      );
      form.change({ days: next, ...(proposed && proposeWakingHours(next)) });
    },
    handleFinish: () =>
      finish({ id, ...taskFieldsOf(form.values), anchorDate: null }),
    handleSkip: () => finish(null),
  };
};
