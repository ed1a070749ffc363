/**
 * Builds the release bundle of each platform with Metro and compiles it with hermesc.
 * Fails if either step fails or if a bundle contains a module from apps/mobile/dev.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appDirectory = path.resolve(import.meta.dirname, '../apps/mobile');
const outputDirectory = path.join(appDirectory, 'build/bundles');
const require = createRequire(path.join(appDirectory, 'package.json'));

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, {
    cwd: appDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.join(appDirectory, 'dev', path.sep);
  const devModules = sources.filter((source) => source.startsWith(devDirectory));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/:\n${devModules.join('\n')}`);
  }
}

function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

mkdirSync(outputDirectory, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no module from dev/`);
}
