import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import type { TextDirection } from "@/utils/textDirection";

const RELOAD_DIRECTION_KEY = "language/reloadDirection";

/** Sets the direction of native views. React Native reads it at startup, so a change reloads. */
export async function applyLayoutDirection(direction: TextDirection): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.getConstants().isRTL === isRtl) {
    return AsyncStorage.removeItem(RELOAD_DIRECTION_KEY);
  }
  // A host that resets the setting on each start would otherwise reload without end.
  if ((await AsyncStorage.getItem(RELOAD_DIRECTION_KEY)) === direction) {
    return;
  }
  // AsyncStorage runs operations in order, so every pending draft is stored after this write.
  await AsyncStorage.setItem(RELOAD_DIRECTION_KEY, direction);
  await reloadAppAsync(`Layout changed to direction=${direction}`);
}
