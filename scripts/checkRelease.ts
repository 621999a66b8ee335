// Runs the steps of a phone build that need no SDK. Output goes to a temporary directory.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageJson from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const RELEASE_ENTRY = 'index.js';
const DEBUG_ENTRY = 'dev/phone/index.ts';
/** An allowlist, so that a new development directory is excluded without a change here. */
const RELEASE_SOURCE_PATTERN = /^(?:node_modules\/|src\/|(?:index\.js|App\.tsx|\w+\.json)$)/;
const TEST_FILE_PATTERN = /^src\/.*\.test\.tsx?$/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackagePath(relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', relativePath);
}

/** Returns the standard output. On failure, the error contains the standard error. */
function runProgram(program: string, args: string[], environment?: NodeJS.ProcessEnv): string {
  return execFileSync(program, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runPackageScript(script: string, args: string[], environment?: NodeJS.ProcessEnv): string {
  return runProgram(process.execPath, [getPackagePath(script), ...args], environment);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Writes the bundle, and returns the project-relative paths of the files in it. */
function createBundle(platform: Platform, entry: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runPackageScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--dev=${entry === DEBUG_ENTRY}`,
    // As in the Gradle and Xcode builds, hermesc does the minifying.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Metro's generated prelude has no absolute path.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `release.${platform}.js`);
  const sources = createBundle(platform, RELEASE_ENTRY, bundlePath);
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY}`);
  }
  const developmentSources = sources.filter(
    source => !RELEASE_SOURCE_PATTERN.test(source) || TEST_FILE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = getPackagePath(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
  runProgram(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `Release bundle (${platform}): ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of bytecode, ${sources.length} files, no development code`,
  );
}

function checkDebugBundle(outputDirectory: string): void {
  const sources = createBundle('android', DEBUG_ENTRY, path.join(outputDirectory, 'debug.js'));
  console.log(`Debug bundle (android): ${sources.length} files from ${DEBUG_ENTRY}`);
}

function checkAutolinking(): void {
  const config: {
    project: Record<Platform, unknown>;
    dependencies: Record<string, { platforms: Record<Platform, unknown> } | undefined>;
  } = JSON.parse(runPackageScript('react-native/cli.js', ['config']));
  const nativeLibraries = Object.keys(packageJson.dependencies).filter(name =>
    readdirSync(getPackagePath(name)).some(file => file === 'android' || file.endsWith('.podspec')),
  );
  const linkedLibraries = nativeLibraries.filter(name => name !== 'react-native');
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking found no ${platform} project`);
    }
    const unlinked = linkedLibraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinked.length > 0) {
      throw new Error(`Autolinking on ${platform} omits ${unlinked.join(', ')}`);
    }
  }
  console.log(`Autolinking: ${linkedLibraries.length} native libraries on both platforms`);
}

function checkCodegen(outputDirectory: string): void {
  const { name, jsSrcsDir, android, ios } = packageJson.codegenConfig;
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runPackageScript(
    'react-native/cli.js',
    ['codegen', '--platform=ios', `--outputPath=${codegenDirectory}`],
    { TMPDIR: outputDirectory },
  );
  // For Android that command writes into node_modules, so these are the two steps that Gradle runs.
  runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    jsSrcsDir,
  ]);
  runPackageScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${codegenDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  const generatedNames = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' }).map(
    file => path.basename(file),
  );
  const javaNames = readdirSync(path.join(PROJECT_DIRECTORY, jsSrcsDir)).map(
    file => `${path.parse(file).name}Spec.java`,
  );
  const missingNames = [`${name}-generated.mm`, ...javaNames].filter(
    fileName => !generatedNames.includes(fileName),
  );
  if (missingNames.length > 0) {
    throw new Error(`Codegen did not write ${missingNames.join(', ')}`);
  }
  console.log(`Codegen: ${Object.keys(ios.modulesProvider).join(', ')} on both platforms`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-release-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  PLATFORMS.forEach(platform => checkReleaseBundle(platform, temporaryDirectory));
  checkDebugBundle(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
