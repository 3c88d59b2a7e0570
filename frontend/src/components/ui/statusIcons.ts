import type { IconName } from "./Icon";
import type { StatusTone } from "./tones";

export const STATUS_ICONS: Record<StatusTone, IconName> = {
  neutral: "information-circle-outline",
  accent: "sparkles",
  success: "checkmark-circle",
  info: "information-circle",
  warning: "warning",
  danger: "alert-circle",
};
