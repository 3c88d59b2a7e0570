import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { hasErrorCode } from "@/api/errors";

/** The codes with which `pickDirectoryAsync` rejects on Android and iOS when the user cancels. */
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export interface FileExport {
  /** With its extension; see `createFileName`. */
  fileName: string;
  mimeType: string;
  /** Creates the file `destination`, which does not exist yet. */
  writeFile(destination: File): void | Promise<void>;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

async function createCachedFile({ fileName, writeFile }: FileExport): Promise<File> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  await writeFile(file);
  return file;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** Returns false if `name` is in use. A copy into a directory takes the name of its source. */
async function copyWithName(file: File, directory: Directory, name: string): Promise<boolean> {
  if (file.name.normalize() !== name) {
    await file.move(new File(getExportDirectory(), name), { overwrite: true });
  }
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    // Some Android providers list files by id, so that only the copy detects a name in use.
    if (hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return false;
    throw error;
  }
}

/** Returns the name of the copy, which is `Name (2).pdf` if `Name.pdf` is in use. */
async function copyWithUnusedName(file: File, directory: Directory): Promise<string> {
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  const { extension } = file;
  const baseName = file.name.normalize().slice(0, -extension.length);
  for (let copyNumber = 1; ; copyNumber++) {
    const name =
      copyNumber === 1 ? baseName + extension : `${baseName} (${copyNumber})${extension}`;
    if (!usedNames.has(name) && (await copyWithName(file, directory, name))) return name;
  }
}

/** The file stays in the cache, because the receiving app can read it after the sheet closes. */
export async function shareFile(fileExport: FileExport): Promise<void> {
  const file = await createCachedFile(fileExport);
  await shareAsync(file.uri, { mimeType: fileExport.mimeType });
}

/** Saves to a directory that the user picks. Returns the saved name, or null if they cancel. */
export async function saveFile(fileExport: FileExport): Promise<string | null> {
  const directory = await pickDirectory();
  if (!directory) return null;
  const file = await createCachedFile(fileExport);
  try {
    return await copyWithUnusedName(file, directory);
  } finally {
    file.delete();
  }
}

export async function deleteCachedExports(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
