import { newStorage } from '@test/database';
import { openDatabase } from './database';

test('of writes that share a commit, each that fails leaves nothing and spoils no other', async () => {
  const storage = await newStorage();
  const database = await openDatabase(storage);
  const add = (db, name) => db.insertInto('brands').values({ name, till_name: name }).execute();
  const writes = Array.from({ length: 90 }, (_, number) =>
    database.write(async (db) => {
      await add(db, String(number));
      if (number % 3 === 1) throw new Error('Refused');
      if (number % 3 === 2) await add(db, '0');
      return number;
    }),
  );
  const outcomes = await Promise.allSettled(writes);
  const stored = await database.read((db) => db.selectFrom('brands').select('name').orderBy('id').execute());
  await database.close();
  await storage.remove();

  const sound = Array.from({ length: 30 }, (_, third) => third * 3);
  expect(outcomes.flatMap((outcome) => outcome.value ?? [])).toEqual(sound);
  expect(outcomes[1].reason.message).toBe('Refused');
  expect(stored.map(({ name }) => Number(name))).toEqual(sound);
});
