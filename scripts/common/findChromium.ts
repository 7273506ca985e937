import which from 'which';

/** Returns the path of the executable named by CHROMIUM_PATH, or of `chromium` on PATH. */
export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(`executable "${command}" not found: install Chromium or set CHROMIUM_PATH`);
  }
  return executablePath;
}
