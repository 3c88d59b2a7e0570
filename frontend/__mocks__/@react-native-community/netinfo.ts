import { device } from "../../tests/support/device";

export default {
  configure: jest.fn(),
  refresh: async () => device.events.emit("network"),
  addEventListener(listener) {
    const reportState = () => listener({ isConnected: device.hasNetwork });
    reportState();
    device.events.on("network", reportState);
    return () => device.events.off("network", reportState);
  },
};
