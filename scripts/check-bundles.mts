// Builds the iOS and Android release bundles, fails if either contains
// development code, and compiles both to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--dev=false',
      // Xcode and Gradle leave minification to Hermes.
      '--minify=false',
      // npm test runs other checks on the remaining cores.
      '--max-workers=1',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, FIXFOLIO_API_URL: 'https://api.example.com' },
    },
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

function compileBundle(bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Skipped hermesc: it has no build for linux ${process.arch}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    [
      '-emit-binary',
      // Optimisation takes most of the compile time and accepts the same syntax.
      '-O0',
      '-w',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  compileBundle(bundlePath);
  console.log(`Checked ${bundlePath}`);
}
