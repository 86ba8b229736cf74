// Builds the iOS and Android release bundles, fails if either contains
// development code, and compiles both to Hermes bytecode.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const runCommand = promisify(execFile);

async function buildBundle(
  platform: string,
  bundlePath: string,
): Promise<void> {
  await runCommand(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--dev=false',
      // Xcode and Gradle leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { env: { ...process.env, FIXFOLIO_API_URL: 'https://api.example.com' } },
  );
}

function checkSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const forbiddenSources = sourceMap.sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

async function compileBundle(bundlePath: string): Promise<void> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const compilations = [];
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  await buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  // hermesc uses one core, so it runs while Metro builds the next bundle.
  compilations.push(compileBundle(bundlePath));
}
await Promise.all(compilations);
