import { useMutation } from "@tanstack/react-query";

import { downloadDataExport } from "@/api/privacy";
import { useAccount, useSession } from "@/context/SessionContext";
import type { FileExport } from "@/services/fileExport";
import { createFileName } from "@/utils/fileName";

/** Describes the ZIP of the user's data, which is downloaded when it is saved or shared. */
export function useDataExport(nameParts: string[]): FileExport {
  const { authorization } = useAccount();
  return {
    fileName: createFileName(nameParts, "zip"),
    mimeType: "application/zip",
    writeFile: (file) => downloadDataExport(file, authorization),
  };
}

/** `onSuccess` runs after the signed-in screens have unmounted, unlike a callback of `mutate`. */
export function useDeleteAccountMutation({ onSuccess }: { onSuccess: () => void }) {
  const { deleteAccount } = useSession();
  return useMutation({ mutationFn: deleteAccount, onSuccess });
}
