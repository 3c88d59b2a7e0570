import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns an event handler of constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Arguments) => latestCallback.current(...args), []);
}
