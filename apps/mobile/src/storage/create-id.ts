import { v4 } from 'uuid';

/** On the phone, the entry point must import react-native-get-random-values first. */
export function createId(): string {
  return v4();
}
