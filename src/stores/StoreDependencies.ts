import type { AppServices } from '@/contexts/AppServices';
import type { Transaction } from '@/services/database/userDatabase';

export interface StoreDependencies {
  services: AppServices;
  /** False while the database has not been opened and read. */
  isStorageReady: () => boolean;
  /**
   * Runs `transaction` and passes its result to `onCommit`. On a failure it shows an error toast
   * and skips `onCommit`, so that the prior state stays. Resolves to true if it committed.
   */
  saveChange: <Result>(
    transaction: Transaction<Result>,
    onCommit?: (result: Result) => void,
  ) => Promise<boolean>;
}
