import { startTransition } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import ToastCard from "./ToastCard";

const INSTANT = { type: "timing", duration: 0 };
const QUICK = { type: "timing", duration: 150 };

const CONFIG = Object.fromEntries(
  ["success", "error"].map((type) => [
    type,
    ({ isVisible, text1, props, hide }) =>
      isVisible && (
        <ToastCard
          message={text1}
          tone={type === "error" ? "danger" : type}
          onHide={hide}
          {...props}
        />
      ),
  ]),
);

const show = (type) => (message, props) => {
  const visibilityTime = props || type === "error" ? 7000 : 3000;
  // The change that the toast tells of is drawn first.
  startTransition(() =>
    Toast.show({ type, text1: message, props, visibilityTime }),
  );
  AccessibilityInfo.announceForAccessibility(message);
};

/** `confirmWithToast(message, {action, onAction})`; the button is optional. */
export const confirmWithToast = show("success");

export const warnWithToast = show("error");

export const hideToast = () => Toast.hide();

/** Shows toasts at the bottom of the screen, `clearance` above the safe area. */
const ToastHost = ({ clearance, reducedMotion }) => (
  <Toast
    config={CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + clearance}
    animationConfig={reducedMotion ? INSTANT : QUICK}
  />
);

export default ToastHost;
