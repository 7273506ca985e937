import { readFileSync } from 'node:fs';
import { migrateDatabase, MIGRATIONS } from '@/services/database/migrations';
import { readUserData } from '@/services/database/readUserData';
import { TestDatabase } from '../../fakes/testDatabase';

async function loadVersion1Database() {
  const database = new TestDatabase();
  await database.execAsync(readFileSync(require.resolve('./version1.sql'), 'utf8'));
  return database;
}

test('a new database has no favorites, recent searches, quiz or trip', async () => {
  const database = new TestDatabase();

  await migrateDatabase(database, MIGRATIONS);

  expect(await readUserData(database)).toMatchObject({
    favorites: [],
    recentSearches: [],
    quizSession: null,
    lastTrip: null,
  });
});

test('a version 1 database opens whole', async () => {
  const database = await loadVersion1Database();

  await migrateDatabase(database, MIGRATIONS);

  expect(await readUserData(database)).toMatchObject({
    settings: { displayMode: 'diagram', bestQuizScore: 7, avoidedLineIds: ['IDFM:C01371'] },
    favorites: [{ kind: 'address', label: 'Hôtel', lat: 48.8555, lon: 2.36041 }],
    recentSearches: [{ query: 'cler', addressText: '29 Rue Cler 75007 Paris' }],
    quizSession: { questionIds: ['first', 'second'], answers: [2], state: 'in_progress' },
    lastTrip: { origin: { label: 'Start' }, destination: { refId: 'louvre' }, optionIndex: 1 },
  });
});

test('a migration that fails midway leaves the data as it was', async () => {
  const database = await loadVersion1Database();

  const migration = migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM saved_places; INVALID']);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect((await readUserData(database)).favorites).toHaveLength(1);
});

test('a database from a newer release is rejected', async () => {
  const database = new TestDatabase();
  await database.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(database, MIGRATIONS)).rejects.toThrow('received 99');
});
