import { useErrorMessage } from "@/hooks/useErrorMessage";

import { useToast } from "./useToast";

/** Returns a function that shows the translated message of an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ tone: "danger", message: getErrorMessage(error) });
}
