import Database from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '@/services/database/SqlConnection';

/** Real SQLite behind expo-sqlite's interface. One instance stands for one file across restarts. */
export class TestDatabase implements SqlConnection {
  /** The step that throws, until it is reset to null. */
  failingStep: 'open' | 'write' | 'commit' | null = null;

  private readonly sqlite = new Database(':memory:');

  readonly openConnection = async (): Promise<SqlConnection> => {
    this.throwIfFailing('open');
    return this;
  };

  async execAsync(sql: string): Promise<void> {
    this.sqlite.exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<void> {
    this.throwIfFailing('write');
    this.sqlite.prepare(sql).run(...parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.sqlite.prepare(sql).all(...parameters) as Row[];
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    this.sqlite.exec('BEGIN');
    try {
      await task();
      this.throwIfFailing('commit');
      this.sqlite.exec('COMMIT');
    } catch (error) {
      this.sqlite.exec('ROLLBACK');
      throw error;
    }
  }

  private throwIfFailing(step: string): void {
    if (step === this.failingStep) throw new Error(`injected database failure at step "${step}"`);
  }
}
