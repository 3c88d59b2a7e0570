import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook } from "@testing-library/react-native";

import { fetchEntitlement, syncEntitlement } from "@/api/billing";
import { ApiError } from "@/api/errors";
import { useServices } from "@/context/ServicesContext";
import { useAccount } from "@/context/SessionContext";
import { createQueryClient } from "@/queries/client";
import { useReceiptSync } from "@/queries/receipts";
import { AccountStorage } from "@/services/AccountStorage";
import { createEmitter } from "@/utils/emitter";

jest.mock("@/api/billing");
jest.mock("@/context/ServicesContext");
jest.mock("@/context/SessionContext");
jest.useFakeTimers();

const RECEIPT = { store: "fake", receipt: "renewal" };
const FIVE_MINUTES_MS = 300_000;

const createError = (code, status) => new ApiError({ code, status, message: "Injected failure" });

function emitReceipt() {
  const receipts = createEmitter();
  useServices.mockReturnValue({ billing: { onEntitlementChanged: receipts.subscribe } });
  useAccount.mockReturnValue({
    queryClient: createQueryClient(),
    storage: new AccountStorage("first", "data"),
  });
  renderHook(useReceiptSync);
  receipts.emit(RECEIPT);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  fetchEntitlement.mockResolvedValue({ tier: "none" });
  syncEntitlement.mockReset().mockResolvedValue({ tier: "pro" });
});

it("sends a receipt every 30 s while the server fails", async () => {
  syncEntitlement.mockRejectedValue(createError("server_error", 500));
  emitReceipt();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncEntitlement.mock.calls).toEqual([[RECEIPT], [RECEIPT], [RECEIPT]]);
});

it("stops sending a receipt once the server accepts it", async () => {
  syncEntitlement.mockRejectedValueOnce(createError("timeout"));
  emitReceipt();

  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(syncEntitlement).toHaveBeenCalledTimes(2);
});

it("does not send a refused receipt again", async () => {
  syncEntitlement.mockRejectedValue(createError("receipt_in_use", 409));
  emitReceipt();

  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(syncEntitlement).toHaveBeenCalledTimes(1);
});
