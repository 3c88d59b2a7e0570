import { useMutation } from "@tanstack/react-query";

import { fetchDataExport } from "@/api/privacy";
import { useSession } from "@/context/SessionContext";
import type { FileExport } from "@/services/fileExport";
import { createFileName } from "@/utils/fileName";

/** Describes the ZIP of the user's data, which is downloaded when it is saved or shared. */
export function createDataExport(nameParts: string[]): FileExport {
  return {
    fileName: createFileName(nameParts, "zip"),
    mimeType: "application/zip",
    writeFile: async (file) => file.write(await fetchDataExport()),
  };
}

/** `onSuccess` runs after the signed-in screens have unmounted, unlike a callback of `mutate`. */
export function useDeleteAccountMutation({ onSuccess }: { onSuccess: () => void }) {
  const { deleteAccount } = useSession();
  return useMutation({ mutationFn: deleteAccount, onSuccess });
}
