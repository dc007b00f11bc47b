import type { KeyValueStorage } from '../../src/services/storage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While set, `setString` throws it, as on a full disk. */
  writeError: Error | null = null;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    if (this.writeError) throw this.writeError;
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }

  listKeys(): string[] {
    return [...this.values.keys()];
  }
}
