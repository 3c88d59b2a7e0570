import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The codes with which `pickDirectoryAsync` rejects on Android and iOS when the user cancels. */
const CANCELLATION_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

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
    if (error instanceof Error && "code" in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** On iOS `createFile` throws if the name is in use, so a duplicate becomes `Name (2).pdf`. */
function findUnusedName(directory: Directory, file: File): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  const baseName = file.name.slice(0, -file.extension.length);
  let name = file.name;
  for (let copyNumber = 2; usedNames.has(name.normalize()); copyNumber++) {
    name = `${baseName} (${copyNumber})${file.extension}`;
  }
  return name;
}

/** The file stays in the cache, because the receiving app can read it after the sheet closes. */
export async function shareFile(fileExport: FileExport): Promise<void> {
  const file = await createCachedFile(fileExport);
  await shareAsync(file.uri, { mimeType: fileExport.mimeType });
}

/** Saves to a directory that the user picks. Returns the saved name, or null if they cancel. */
export async function saveFile(fileExport: FileExport): Promise<string | null> {
  const file = await createCachedFile(fileExport);
  const directory = await pickDirectory();
  if (!directory) return null;
  const name = findUnusedName(directory, file);
  const content = await file.bytes();
  directory.createFile(name, fileExport.mimeType).write(content);
  return name;
}

export async function deleteCachedExports(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
