import { v4, v5 } from 'uuid';

/** On the phone, the entry point must import react-native-get-random-values first. */
export function createId(): string {
  return v4();
}

/** Returns the same id on every device for the same `parentId` and `name`. */
export function deriveId(parentId: string, name: string): string {
  return v5(name, parentId);
}
