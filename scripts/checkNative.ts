/** Runs the steps of a phone build that need neither Xcode nor the Android SDK. */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {exitWithError, runCommand} from './support/commands';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];
type NativeModule = {name: string; platforms: Record<Platform, object | null>};

const HERMESC_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}/hermesc`;

const FORBIDDEN_DIRECTORIES = [
  '__tests__/',
  'dev/',
  'e2e/',
  'scripts/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

function checkAutolinking(): void {
  const config = JSON.parse(
    execFileSync('react-native', ['config'], {encoding: 'utf8'}),
  );
  const nativeModules: NativeModule[] = Object.values(config.dependencies);
  for (const {name, platforms} of nativeModules) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      exitWithError(`${name} is not autolinked on ${missingPlatform}.`);
    }
  }
  console.log(
    `${nativeModules.length} native modules are autolinked on both platforms.`,
  );
}

function checkBundleSources(platform: Platform, sourceMapPath: string): void {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  if (!sources.includes('App.tsx')) {
    exitWithError(`The ${platform} source map does not list App.tsx.`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (forbiddenSources.length > 0) {
    exitWithError(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules bundled, none of them development code.`,
  );
}

function checkPlatform(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand('react-native', [
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    // As in the native builds, hermesc replaces the minifier.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  checkBundleSources(platform, `${bundlePath}.map`);
  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(outputDirectory, platform)}`,
  ]);
  console.log(`${platform}: Hermes compilation and codegen succeeded.`);
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), 'stackhand-native-'),
);
process.on('exit', () => rmSync(temporaryDirectory, {recursive: true}));

checkAutolinking();
for (const platform of PLATFORMS) {
  checkPlatform(platform, temporaryDirectory);
}
