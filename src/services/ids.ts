import uuid from 'react-native-uuid';

/** Returns a UUID for a record. It is not random enough for a secret. */
export function createId(): string {
  return uuid.v4();
}
