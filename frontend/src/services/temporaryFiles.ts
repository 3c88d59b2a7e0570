import { Paths } from "expo-file-system";

/** The cache directories of expo-document-picker, expo-print, and expo-audio on Android and iOS. */
const MODULE_DIRECTORY_NAMES = ["DocumentPicker", "Print", "Audio", "ExpoAudio"];

/** Deletes the cached copies of picked CVs, printed PDFs and audio. Fonts share this directory. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (MODULE_DIRECTORY_NAMES.includes(entry.name) || entry.name.endsWith(".m4a")) {
      entry.delete();
    }
  }
}
