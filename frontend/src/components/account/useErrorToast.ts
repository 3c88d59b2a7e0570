import { useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ tone: "danger", message: getErrorMessage(error) });
}
