import { create } from "zustand";

import type { CvFile } from "@/api/files";

interface PickedFileState {
  file: CvFile | null;
  /** Distinguishes two picks of the same file. */
  pickCount: number;
}

/** Passes the file to the upload screen. A route parameter would let a deep link name any file. */
export const usePickedFileStore = create<PickedFileState>(() => ({ file: null, pickCount: 0 }));

export function setPickedFile(file: CvFile | null): void {
  usePickedFileStore.setState(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
}
