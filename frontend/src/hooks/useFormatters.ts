import { useLanguage } from "@/hooks/useLanguage";
import { getFormatters } from "@/locales/formatters";
import type { Formatters } from "@/utils/formatters";

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
