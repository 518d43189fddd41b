// Builds the iOS and Android release bundles into build/bundles/, compiles them
// with hermesc, and fails if either contains development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|node_modules\/react-native-web\//;
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command, args) {
  execFileSync(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    // Release builds skip minification too, because hermesc optimizes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function compileBundle(bundlePath) {
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function listSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
  );
}

function verifySources(platform, sources) {
  // If Metro's path format changed, the pattern would never match.
  if (!sources.includes('App.tsx')) {
    throw new Error(
      `The source map for platform=${platform} does not list App.tsx`,
    );
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The release bundle for platform=${platform} contains ${forbiddenSources}`,
    );
  }
}

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  verifySources(platform, sources);
  compileBundle(bundlePath);
  console.log(`${platform}: compiled ${sources.length} modules`);
}
