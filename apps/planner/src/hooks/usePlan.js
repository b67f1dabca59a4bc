import { adviceFor, selectPlan } from "@hourkept/store";
import { createContext, useContext, useDeferredValue } from "react";
import { useSelector } from "react-redux";

export const OnScreenContext = createContext(true);

const NO_ADVICE = { patterns: [], recommendations: [] };

/** The engine's plan. A tab that is out of sight keeps its last one, and so does no work. */
export const usePlan = () => {
  const onScreen = useContext(OnScreenContext);
  return useSelector(selectPlan, (last, next) => last === next || !onScreen);
};

/** The plan one frame late, for what can wait until a tap has been drawn. Null at first. */
export const useLaggingPlan = () => useDeferredValue(usePlan(), null);

export const useLaggingAdvice = () => {
  const plan = useLaggingPlan();
  return plan ? adviceFor(plan) : NO_ADVICE;
};

export const useTask = (taskId) =>
  useSelector((state) => state.records.tasks[taskId]);
