// Checks the phone build as far as is possible without Xcode. Usage: npm run check:ios
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import {
  findAutolinkingProblems,
  findBundleProblems,
  findEntitlementProblems,
  findInfoPlistProblems,
  findPrivacyManifestProblems,
  findShareExtensionProblems,
  type NativeTarget,
  type PropertyList,
} from './iosRules';
import { runScript } from './runScript';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

/** Returns the script's standard output. */
function runNodeScript(scriptPath: string, scriptArguments: string[], cwd: string = '.'): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [resolve(scriptPath), ...scriptArguments], {
    cwd,
    encoding: 'utf8',
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readFilesEndingWith(directory: string, suffix: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((path) => path.endsWith(suffix));
  if (paths.length === 0) throw new Error(`Expected a file ending with ${suffix} in ${directory}, found none`);
  return paths.map((path) => readFileSync(join(directory, path), 'utf8'));
}

function checkBundle(outputDirectory: string): string[] {
  // The Hermes compiler has no Linux Arm build.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runNodeScript('node_modules/.bin/expo', [
    'export',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeFlags,
  ]);
  return readFilesEndingWith(outputDirectory, '.map').flatMap((sourceMap) =>
    findBundleProblems((JSON.parse(sourceMap) as { sources: string[] }).sources),
  );
}

function checkAutolinking(): string[] {
  const output = runNodeScript('node_modules/.bin/expo-modules-autolinking', [
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const localModuleNames = readdirSync('modules').filter((name) => !name.startsWith('.'));
  return findAutolinkingProblems(
    localModuleNames,
    modules.map(({ packageName }) => packageName),
  );
}

function readNativeTargets(projectDirectory: string): NativeTarget[] {
  const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
  const project = getPbxproj(projectDirectory);
  const { PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase } = project.hash.project.objects;
  return IOSConfig.Target.getNativeTargets(project).map(([, target]) => {
    const phases: { value: string }[] = target.buildPhases;
    const resourcePaths = phases
      .flatMap((phase) => PBXResourcesBuildPhase[phase.value]?.files ?? [])
      .map((buildFile) => unquote(PBXFileReference[PBXBuildFile[buildFile.value].fileRef].path))
      .filter((path) => existsSync(join(projectDirectory, 'ios', path)));
    return { name: unquote(target.name), resourcePaths };
  });
}

// Prebuild runs on a copy, because it would replace a developer's ios/ directory and edit package.json.
function checkNativeProject(projectDirectory: string): string[] {
  for (const name of PREBUILD_INPUTS.filter((path) => existsSync(path)))
    cpSync(name, join(projectDirectory, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runNodeScript(
    'node_modules/.bin/expo',
    ['prebuild', '--platform', 'ios', '--no-install', '--clean'],
    projectDirectory,
  );

  function readPropertyLists(suffix: string): PropertyList[] {
    return readFilesEndingWith(join(projectDirectory, 'ios'), suffix).map((xml) => plist.parse(xml) as PropertyList);
  }
  const appInfoPlist = readPropertyLists('/Info.plist').find((infoPlist) => !('NSExtension' in infoPlist)) ?? {};
  const [shareInfoPlist = {}] = readPropertyLists('expo-sharing-extension/Info.plist');
  return [
    ...findInfoPlistProblems(appInfoPlist),
    ...findShareExtensionProblems(shareInfoPlist, appInfoPlist),
    ...readPropertyLists('.entitlements').flatMap(findEntitlementProblems),
    ...readNativeTargets(projectDirectory).flatMap(findPrivacyManifestProblems),
  ];
}

runScript(async (scratchDirectory) => {
  const problems = [
    ...checkAutolinking(),
    ...checkNativeProject(join(scratchDirectory, 'project')),
    ...checkBundle(join(scratchDirectory, 'bundle')),
  ];
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '-p',
    '.',
    '-t',
    'ios',
    '-o',
    join(scratchDirectory, 'codegen'),
  ]);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The iOS bundle, native project and codegen checks passed.');
});
