import { migrateDatabase, MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';

export type Transaction<Result> = (connection: SqlConnection) => Promise<Result>;

export interface UserDatabase {
  /** Rolls back and rejects if `transaction` or its commit fails. */
  runTransaction<Result>(transaction: Transaction<Result>): Promise<Result>;
}

/**
 * Opens and migrates the database at the first transaction, and again after a failed attempt.
 * Transactions are queued, because expo-sqlite would interleave them on the one connection.
 */
export function createUserDatabase(openConnection: () => Promise<SqlConnection>): UserDatabase {
  let migratedConnection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    await migrateDatabase(connection, MIGRATIONS);
    return connection;
  }

  async function executeTransaction<Result>(transaction: Transaction<Result>): Promise<Result> {
    const connection = (migratedConnection ??= await openMigratedConnection());
    let result!: Result;
    await connection.withTransactionAsync(async () => {
      result = await transaction(connection);
    });
    return result;
  }

  return {
    runTransaction(transaction) {
      const result = queueTail.then(() => executeTransaction(transaction));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
