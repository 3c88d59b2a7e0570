import AsyncStorage from "@react-native-async-storage/async-storage";

/** One account's JSON values in AsyncStorage. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private isDestroyed = false;

  constructor(accountId: string, namespace: "cache" | "data") {
    this.keyPrefix = `account/${accountId}/${namespace}/`;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const json = await AsyncStorage.getItem(this.keyPrefix + key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  async readAll<Value>(): Promise<Value[]> {
    const rows = await AsyncStorage.multiGet(await this.listStorageKeys());
    return rows.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
  }

  async listKeys(): Promise<string[]> {
    return (await this.listStorageKeys()).map((key) => key.slice(this.keyPrefix.length));
  }

  async write(key: string, value: unknown): Promise<void> {
    if (!this.isDestroyed) {
      await AsyncStorage.setItem(this.keyPrefix + key, JSON.stringify(value));
    }
  }

  /** Writes all `entries` in one operation, which is a transaction on Android. */
  async writeEntries(entries: [key: string, value: unknown][]): Promise<void> {
    // `multiSet` throws for an empty list.
    if (!this.isDestroyed && entries.length > 0) {
      await AsyncStorage.multiSet(
        entries.map(([key, value]) => [this.keyPrefix + key, JSON.stringify(value)]),
      );
    }
  }

  remove(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.keyPrefix + key);
  }

  async removeAll(): Promise<void> {
    await AsyncStorage.multiRemove(await this.listStorageKeys());
  }

  /** Removes every value and ignores later writes, such as a draft that is saved on unmount. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.removeAll();
  }

  private async listStorageKeys(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix));
  }
}
