import { useEffect, useRef, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 700;
const easeOut = Easing.out(Easing.cubic);

/** Eases from 0, or from the last rendered value, to `target`. Reduced motion returns `target`. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(0);
  const latestValue = useRef(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startValue = latestValue.current;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min((Date.now() - startTime) / DURATION_MS, 1);
      latestValue.current = startValue + (target - startValue) * easeOut(progress);
      setValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
