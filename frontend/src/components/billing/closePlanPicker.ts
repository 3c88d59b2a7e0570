import { router } from "expo-router";

/** Returns to the screen that opened the picker. After the first sign-in there is none. */
export function closePlanPicker(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/cvs");
  }
}
