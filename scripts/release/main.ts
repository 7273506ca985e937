/** Exports the production entry to dist/ for each platform, and checks what each export contains. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { listExportViolations, readExport } from './checkExport';

void runCommand(() => {
  for (const platform of ['ios', 'android']) {
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
    const options = [
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      '--source-maps',
      '--dump-assetmap',
    ];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
      stdio: 'inherit',
    });
    const contents = readExport(outputDirectory);
    const violations = listExportViolations(contents);
    if (violations.length > 0) throw new Error(`${platform}: ${violations.join('\n')}`);
    console.log(`${platform}: ${(contents.byteCount / 1e6).toFixed(1)} MB with all assets`);
  }
});
