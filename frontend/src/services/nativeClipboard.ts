// Only the production entry may import this module: Expo Go lacks the native module.
import Clipboard from "@react-native-clipboard/clipboard";

import type { ClipboardService } from "@/services/types";

export const nativeClipboard: ClipboardService = {
  copyText: async (text) => Clipboard.setString(text),
};
