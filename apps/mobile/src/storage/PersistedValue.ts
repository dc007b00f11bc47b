import { type } from 'arktype';

import type { KeyValueStorage } from '../services/storage';

/** A JSON value under one storage key, validated when it is read. */
export class PersistedValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: (data: unknown) => Value | type.errors,
  ) {}

  /** Returns null when the key is absent or its value does not match the schema. */
  read(): Value | null {
    const json = type('string.json.parse')(this.storage.getString(this.key));
    if (json instanceof type.errors) return null;
    const value = this.schema(json);
    return value instanceof type.errors ? null : value;
  }

  write(value: Value): void {
    this.storage.setString(this.key, JSON.stringify(value));
  }

  remove(): void {
    this.storage.remove(this.key);
  }
}
