export { HeaderlessStack as default } from "@/components/navigation/HeaderlessStack";

// Keeps the tabs below a deep-linked screen, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };
