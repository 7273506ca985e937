import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { computeSum } from '@/utils/computeSum';

const MAX_EXPORT_BYTE_COUNT = 110_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|scripts)\//;
const FONT_IN_USE = /^(Inter_(400Regular|500Medium|600SemiBold|700Bold)|Ionicons)$/;

interface ExportedAsset {
  name: string;
  type: string;
}

export interface ExportContents {
  sourcePaths: string[];
  fontNames: string[];
  /** The bundle and its assets, without the source map. */
  byteCount: number;
}

/** Reads the output of `expo export --source-maps --dump-assetmap` for one platform. */
export function readExport(exportDirectory: string): ExportContents {
  const filePaths = readdirSync(exportDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const sourceMapPath = filePaths.find((filePath) => filePath.endsWith('.map'));
  if (!sourceMapPath) throw new Error(`exportDirectory ${exportDirectory} has no source map`);
  const assets: Record<string, ExportedAsset> = JSON.parse(
    readFileSync(path.join(exportDirectory, 'assetmap.json'), 'utf8'),
  );
  const shippedPaths = filePaths.filter((filePath) => filePath !== sourceMapPath);
  return {
    sourcePaths: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
    fontNames: Object.values(assets).flatMap(({ name, type }) =>
      /^[ot]tf$/.test(type) ? name : [],
    ),
    byteCount: computeSum(shippedPaths.map((filePath) => statSync(filePath).size)),
  };
}

export function listExportViolations({
  sourcePaths,
  fontNames,
  byteCount,
}: ExportContents): string[] {
  const violations = [
    ...sourcePaths
      .filter((sourcePath) => NON_PRODUCTION_SOURCE.test(sourcePath))
      .map((sourcePath) => `bundle contains non-production source ${sourcePath}`),
    ...fontNames
      .filter((name) => !FONT_IN_USE.test(name))
      .map((name) => `export contains unused font ${name}`),
  ];
  // Without this, a change in Metro's path format would disable the source check unnoticed.
  if (!sourcePaths.includes('/src/App.tsx'))
    violations.push('source map does not list /src/App.tsx');
  if (byteCount > MAX_EXPORT_BYTE_COUNT) {
    violations.push(`byteCount must be at most ${MAX_EXPORT_BYTE_COUNT}, received ${byteCount}`);
  }
  return violations;
}
