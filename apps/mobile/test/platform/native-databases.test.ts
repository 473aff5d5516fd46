import { createNativeDatabases } from '../../src/platform/native/native-databases';

/** Has one entry for each database file. */
const mockConnectionCountsByName = new Map();

jest.mock('expo-sqlite', () => {
  const addConnections = (name, count) =>
    mockConnectionCountsByName.set(name, (mockConnectionCountsByName.get(name) ?? 0) + count);
  return {
    async openDatabaseAsync(name) {
      addConnections(name, 1);
      return { execAsync: async () => undefined, closeAsync: async () => addConnections(name, -1) };
    },
    async deleteDatabaseAsync(name) {
      if (mockConnectionCountsByName.get(name) !== 0) throw new Error(`${name} is open or absent`);
      mockConnectionCountsByName.delete(name);
    },
  };
});

let databases;

beforeEach(() => {
  mockConnectionCountsByName.clear();
  databases = createNativeDatabases();
});

it('deletes the database of one account only', async () => {
  await databases.openDatabase('user-1');
  await databases.openDatabase('user-2');

  await databases.deleteDatabase('user-1');

  expect([...mockConnectionCountsByName.keys()]).toEqual(['account-user-2.db']);
});

it('deletes a database that was opened twice', async () => {
  await databases.openDatabase('user-1');
  await databases.openDatabase('user-1');

  await databases.deleteDatabase('user-1');

  expect(mockConnectionCountsByName.size).toBe(0);
});

it('resolves deleteDatabase for an account that has no database', async () => {
  await expect(databases.deleteDatabase('user-1')).resolves.toBeUndefined();
});
