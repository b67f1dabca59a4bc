import { useEffect, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SWIPE_DISTANCE = 64;
const HOLD_TIME = 350;
const DRAG_STEP_MINUTES = 15;

/**
 * Swipe sideways to finish or skip; hold, then drag up or down to move. While one
 * is under way, `doing` is `{swipe: ±1}` or `{minutes}`. The callbacks must be stable.
 */
export const useCardGestures = ({ enabled, hourHeight, onSwipe, onDrag }) => {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [doing, setDoing] = useState(null);
  // A mouse that ends a swipe over the card also clicks it.
  const gestured = useRef(false);

  const gesture = useMemo(() => {
    const begin = (next) => {
      gestured.current = true;
      setDoing(next);
    };
    const finish = () => {
      setDoing(null);
      setTimeout(() => (gestured.current = false));
    };
    const stepHeight = (hourHeight * DRAG_STEP_MINUTES) / 60;

    const swipe = Gesture.Pan()
      .enabled(enabled)
      .activeOffsetX([-12, 12])
      .failOffsetY([-12, 12])
      .onUpdate(({ translationX }) => {
        const direction = Math.sign(translationX);
        if (direction !== Math.sign(x.get()))
          scheduleOnRN(begin, { swipe: direction });
        x.set(translationX);
      })
      .onEnd(({ translationX }, completed) => {
        if (completed && Math.abs(translationX) >= SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, Math.sign(translationX));
        x.set(withTiming(0, { duration: 150 }, () => scheduleOnRN(finish)));
      });

    const drag = Gesture.Pan()
      .enabled(enabled)
      .activateAfterLongPress(HOLD_TIME)
      .onStart(() => scheduleOnRN(begin, { minutes: 0 }))
      .onUpdate(({ translationY }) => {
        const steps = Math.round(translationY / stepHeight);
        if (steps * stepHeight !== y.get())
          scheduleOnRN(begin, { minutes: steps * DRAG_STEP_MINUTES });
        y.set(steps * stepHeight);
      })
      .onEnd((event, completed) => {
        const steps = Math.round(y.get() / stepHeight);
        if (completed && steps) scheduleOnRN(onDrag, steps * DRAG_STEP_MINUTES);
        scheduleOnRN(finish);
        y.set(0);
      });

    return Gesture.Race(swipe, drag);
  }, [enabled, hourHeight, onSwipe, onDrag, x, y]);

  const held = doing?.minutes !== undefined;
  useEffect(() => {
    if (!held || Platform.OS !== "web") return undefined;
    // A browser would take a finger's drag for a scroll.
    const keepStill = (event) => event.preventDefault();
    document.addEventListener("touchmove", keepStill, { passive: false });
    return () => document.removeEventListener("touchmove", keepStill);
  }, [held]);

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return { gesture, motion, doing, gestured };
};
