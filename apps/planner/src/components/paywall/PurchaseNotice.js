import { selectPlus } from "@hourkept/store";
import { Notice } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { problemText } from "../../text/problems";

const RESULTS = {
  active: {
    tone: "success",
    icon: "checkmark-circle-outline",
    title: "Plus is active.",
  },
  cancelled: {
    tone: "neutral",
    title: "The purchase was cancelled. You haven't been charged.",
  },
  nothingToRestore: {
    tone: "neutral",
    title: "This store account has no subscription to restore.",
  },
  refused: {
    tone: "danger",
    title: "That purchase couldn't be verified for this account.",
  },
  unconfirmed: {
    tone: "warning",
    title:
      "Your purchase is safe. Plus starts as soon as Hourkept can confirm it.",
  },
};

/** How the last purchase or restore ended. */
const PurchaseNotice = ({ result, error }) => {
  const plus = useSelector(selectPlus);
  const outcome = error
    ? {
        tone: "danger",
        title: problemText(
          error,
          "The store couldn't finish that. Please try again.",
        ),
      }
    : RESULTS[plus && result === "unconfirmed" ? "active" : result];
  return outcome ? (
    <Notice icon="information-circle-outline" {...outcome} />
  ) : null;
};

export default PurchaseNotice;
