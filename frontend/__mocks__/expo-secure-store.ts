import { device } from "../tests/support/device";

export const getItemAsync = jest.fn(async (key) => device.keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void device.keychain.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void device.keychain.delete(key));
