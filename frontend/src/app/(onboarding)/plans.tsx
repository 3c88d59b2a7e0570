export { PlanPickerScreen as default } from "@/components/billing/PlanPickerScreen";
