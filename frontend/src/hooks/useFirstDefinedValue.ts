import { useState } from "react";

/** Returns the first `value` that was not undefined since the component mounted. */
export function useFirstDefinedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
