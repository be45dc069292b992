import { globSync, readFileSync, statSync } from 'node:fs';

// Checks the output of `expo export --source-maps` in dist/ against the release limits.

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
/** Three weights of Nunito and one icon set. */
const EXPECTED_FONT_COUNT = 4;

type ExportMetadata = { fileMetadata: Record<string, { assets: { ext: string }[] }> };

function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listViolations(platform: string): string[] {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) return [`dist/ has no ${platform} bundle`];

  const byteCount = statSync(bundlePath).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  const { assets = [] } =
    readJsonFile<ExportMetadata>('dist/metadata.json').fileMetadata[platform] ?? {};
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${fontCount} fonts`);

  const violations = sources
    .filter((source) => /^\/?(dev|test|e2e|benchmarks)\//.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(
      `${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  if (fontCount !== EXPECTED_FONT_COUNT) {
    violations.push(`${platform} bundle has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`);
  }
  return violations;
}

const violations = PLATFORMS.flatMap(listViolations);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
