import { addDeviceListener, device } from "../tests/support/device";

export const createURL = (path) => `hirelight://${path}`;
export const getLinkingURL = () => device.launchUrl;
export const addEventListener = (_type, listener) => addDeviceListener("url", listener);
export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});
