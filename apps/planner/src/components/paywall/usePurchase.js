import { restorePurchases, subscribe } from "@hourkept/store";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useJob } from "../../hooks/useJob";

const PATIENCE = 20_000;

/**
 * Subscribing and restoring. If the store stays silent the buttons come back,
 * but a purchase that it finishes later is still confirmed.
 */
export const usePurchase = () => {
  const dispatch = useDispatch();
  const { running, result, error, run, giveUp } = useJob();

  useEffect(() => {
    const timer = running
      ? setTimeout(() => giveUp({ reason: "storeSilent" }), PATIENCE)
      : null;
    return () => clearTimeout(timer);
  }, [running, giveUp]);

  return {
    running,
    result,
    error,
    handleSubscribe: () => run("subscribe", () => dispatch(subscribe())),
    handleRestore: () => run("restore", () => dispatch(restorePurchases())),
  };
};
