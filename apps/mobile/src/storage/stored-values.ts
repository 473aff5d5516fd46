import type { z } from 'zod';
import type { Connection, Transaction } from './connection';
import { storedValues } from './schema';

export interface StoredValueDefinition<Value> {
  /** Unique in the app. */
  key: string;
  /** Describes a JSON value. */
  schema: z.ZodType<Value>;
  /** The result when nothing is stored, or when the stored value does not match `schema`. */
  defaultValue: NoInfer<Value>;
}

export function defineStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): StoredValueDefinition<Value> {
  return definition;
}

/** One account's values that stay on this device. */
export class StoredValues {
  private readonly initialJsonByKey: Map<string, string>;
  private readonly valuesByKey = new Map<string, unknown>();

  constructor(private readonly connection: Connection) {
    const records = connection.database.select().from(storedValues).all();
    this.initialJsonByKey = new Map(records.map(({ key, json }) => [key, json]));
  }

  getValue<Value>({ key, schema, defaultValue }: StoredValueDefinition<Value>): Value {
    if (!this.valuesByKey.has(key)) {
      const json = this.initialJsonByKey.get(key);
      const result = json === undefined ? null : schema.safeParse(JSON.parse(json));
      this.valuesByKey.set(key, result?.success ? result.data : defaultValue);
    }
    return this.valuesByKey.get(key) as Value;
  }

  setValue<Value>(definition: StoredValueDefinition<Value>, value: NoInfer<Value>): void {
    this.connection.runTransaction((transaction) =>
      this.writeValue(transaction, definition, value),
    );
  }

  writeValue<Value>(
    transaction: Transaction,
    { key }: StoredValueDefinition<Value>,
    value: NoInfer<Value>,
  ): void {
    const json = JSON.stringify(value);
    this.connection.database
      .insert(storedValues)
      .values({ key, json })
      .onConflictDoUpdate({ target: storedValues.key, set: { json } })
      .run();
    transaction.onCommit(() => this.valuesByKey.set(key, value));
  }
}
