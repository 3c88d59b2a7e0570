import { type PropsWithChildren, useCallback, useState } from "react";
import { View } from "react-native";

import { type ConfirmOptions, ConfirmSheet } from "./ConfirmSheet";
import { SheetHost } from "./SheetHost";
import { Toast, type ToastOptions } from "./Toast";
import { type Confirm, ConfirmContext } from "./useConfirm";
import { ToastContext } from "./useToast";

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts sheets, confirmations and toasts. Mounted once, around the root navigator. */
export function UiProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) =>
        setConfirmRequest((replacedRequest) => {
          replacedRequest?.resolve(false);
          return { options, resolve };
        }),
      ),
    [],
  );

  function resolveConfirmRequest(isConfirmed: boolean) {
    confirmRequest?.resolve(isConfirmed);
    setConfirmRequest(null);
  }

  return (
    <ToastContext value={setToast}>
      <ConfirmContext value={confirm}>
        <View collapsable={false} className="flex-1 bg-background">
          <SheetHost>
            {children}
            {confirmRequest && (
              <ConfirmSheet {...confirmRequest.options} onResult={resolveConfirmRequest} />
            )}
          </SheetHost>
        </View>
        {toast && <Toast toast={toast} onDismiss={dismissToast} />}
      </ConfirmContext>
    </ToastContext>
  );
}
