import { prettifyError, ZodError } from 'zod';

function formatError(error: unknown): string {
  if (error instanceof ZodError) return prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/** Runs a script's entry function. A failure prints its message and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`Error: ${formatError(error)}`);
    process.exitCode = 1;
  }
}
