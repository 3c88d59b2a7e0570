import { Directory, File, Paths } from "expo-file-system";

import type { AccountStorage } from "@/services/AccountStorage";

const STORAGE_KEY_SUFFIX = "/unsentRecording";

/** A recorded answer that the server does not have yet. */
export interface UnsentRecording {
  id: string;
  index: number;
  durationSeconds: number;
  wasInterrupted: boolean;
}

/** The document directory, unlike the cache, is never purged by the system. */
function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, "recordings", accountId);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export async function hasUnsentRecordings(storage: AccountStorage): Promise<boolean> {
  return (await storage.listKeys()).some((key) => key.endsWith(STORAGE_KEY_SUFFIX));
}

export async function deleteAccountRecordings(accountId: string): Promise<void> {
  deleteIfExists(getAccountDirectory(accountId));
}

/** One interview's audio on this phone. Stores no absolute URI, which an iOS update can change. */
export class RecordingStore {
  private readonly storageKey: string;

  constructor(
    private readonly account: { id: string; storage: AccountStorage },
    interviewId: string,
  ) {
    this.storageKey = `interviews/${interviewId}${STORAGE_KEY_SUFFIX}`;
  }

  readUnsent(): Promise<UnsentRecording | null> {
    return this.account.storage.read<UnsentRecording>(this.storageKey);
  }

  /** Moves the recorder's file here. The previous recording is deleted only after that succeeds. */
  async saveUnsent(recording: UnsentRecording, sourceUri: string): Promise<void> {
    const previous = await this.readUnsent();
    getAccountDirectory(this.account.id).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(this.getFile(recording));
    await this.account.storage.write(this.storageKey, recording);
    if (previous) {
      deleteIfExists(this.getFile(previous));
    }
  }

  async deleteUnsent(): Promise<void> {
    const recording = await this.readUnsent();
    if (recording) {
      await this.account.storage.remove(this.storageKey);
      deleteIfExists(this.getFile(recording));
    }
  }

  getFile({ id }: UnsentRecording): File {
    return new File(getAccountDirectory(this.account.id), `${id}.m4a`);
  }
}
