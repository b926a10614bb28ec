import { MIGRATIONS } from '../../src/db/migrations';
import { phone } from '../phone';
import { given, photo, rowsOf, start } from '../support/library';

test('a new database runs every migration', async () => {
  const { db } = await start();
  expect(await db.first('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length });
});

test('a transaction that fails changes nothing', async () => {
  const { db } = await given({ title: 'Kept' });
  const failing = db.change(async (sql) => {
    await sql.run("UPDATE moments SET title = 'Lost'");
    throw new Error('Midway');
  });
  await expect(failing).rejects.toThrow('Midway');
  expect(await rowsOf('moments')).toMatchObject([{ title: 'Kept' }]);
});

test('a read during a transaction waits for its end', async () => {
  const { db } = await given({});
  let read;
  await db.change(async (sql) => {
    await sql.run("UPDATE moments SET title = 'Half done'");
    read = db.first('SELECT title FROM moments');
    await sql.run("UPDATE moments SET title = 'Done'");
  });
  expect(await read).toEqual({ title: 'Done' });
});

test('a full database reports that, and not a failed rollback', async () => {
  const { db } = await start();
  await db.all('PRAGMA max_page_count = 1');
  const filling = db.write((sql) => sql.run('INSERT INTO draft VALUES (1, ?)', ['x'.repeat(1e6)]));
  await expect(filling).rejects.toThrow('database or disk is full');
});

test.each([
  "UPDATE moments SET title = ''",
  "UPDATE moments SET title = printf('%.121c', 'x')",
  "UPDATE moments SET note = printf('%.5001c', 'x')",
  "UPDATE moments SET occurredAt = '2025-01-01'",
  "UPDATE moments SET categoryId = 'unknown'",
  "UPDATE media SET kind = 'smell'",
  'UPDATE media SET position = 30',
  'DELETE FROM moments',
])('the constraints refuse: %s', async (statement) => {
  const { db } = await given({ media: [photo()] });
  await expect(db.write((sql) => sql.run(statement))).rejects.toThrow('constraint failed');
});

test('losing the database deletes no file', async () => {
  await given({ media: [photo()] });
  const files = [...phone.files.keys()];
  phone.database = null;
  await start();
  expect([...phone.files.keys()]).toEqual(files);
});
