import { onlineManager } from "@tanstack/react-query";

import { isServerReachable } from "@/api/health";
import { monitorConnectivity } from "@/queries/connectivity";

jest.mock("@/api/health");
jest.useFakeTimers();

it("detects the server's return without a network event", async () => {
  isServerReachable.mockResolvedValueOnce(false).mockResolvedValue(true);
  const onChange = jest.fn();
  onlineManager.subscribe(onChange);
  monitorConnectivity();

  await jest.advanceTimersByTimeAsync(3_000);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
