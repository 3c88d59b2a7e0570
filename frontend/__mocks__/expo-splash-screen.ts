import { device } from "../tests/support/device";

// As on a phone, Expo Router's automatic hiding has no effect after `preventAutoHideAsync`.
export const preventAutoHideAsync = async () => true;
export const hide = () => void (device.isSplashScreenVisible = false);
