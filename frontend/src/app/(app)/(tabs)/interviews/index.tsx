export { ProgressScreen as default } from "@/components/interviews/progress/ProgressScreen";
