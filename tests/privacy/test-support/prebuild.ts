import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const COPIED_PATHS = ['app.json', 'package.json', 'plugins', 'assets/app-icon'];

export interface AndroidLibrary {
  name: string;
  sourceDirectory: string;
  /** Gradle uses the published artifact, whose dependencies no Gradle property can change. */
  isPrebuilt: boolean;
}

export interface NativeProjects {
  directory: string;
  androidLibraries: AndroidLibrary[];
  iosPackageDirectories: string[];
  /** The options that expo-router reads at run time. */
  routerOptions: { sitemap?: boolean };
}

async function runExpoTool(directory: string, tool: string, args: string[]): Promise<string> {
  const toolPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', tool);
  const { stdout } = await promisify(execFile)(process.execPath, [toolPath, ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

async function resolveAutolinking(directory: string, platform: 'android' | 'ios') {
  const [expoOutput, reactNativeOutput] = await Promise.all(
    ['resolve', 'react-native-config'].map((command) =>
      runExpoTool(directory, 'autolinking', [command, '--platform', platform, '--json']),
    ),
  );
  const { modules, configuration } = JSON.parse(expoOutput);
  return {
    expoModules: modules,
    sourceBuiltNames: configuration?.buildFromSource ?? [],
    reactNativeModules: Object.values(JSON.parse(reactNativeOutput).dependencies),
  };
}

async function listAndroidLibraries(directory: string): Promise<AndroidLibrary[]> {
  const linking = await resolveAutolinking(directory, 'android');
  return [
    ...linking.expoModules.flatMap(({ packageName, projects }) =>
      projects.map((project) => ({
        name: packageName,
        sourceDirectory: project.sourceDir,
        isPrebuilt:
          Boolean(project.publication) && !linking.sourceBuiltNames.includes(project.name),
      })),
    ),
    ...linking.reactNativeModules.map(({ name, platforms }) => ({
      name,
      sourceDirectory: platforms.android.sourceDir,
      isPrebuilt: false,
    })),
  ];
}

async function listIosPackageDirectories(directory: string): Promise<string[]> {
  const linking = await resolveAutolinking(directory, 'ios');
  return [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native'),
    ...linking.expoModules
      .filter((module) => !module.debugOnly)
      .flatMap((module) => module.pods.map((pod) => pod.podspecDir)),
    ...linking.reactNativeModules.map((module) => module.root),
  ];
}

/** Runs `expo prebuild` offline in a temporary copy, which the caller deletes. */
export async function generateNativeProjects(): Promise<NativeProjects> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, copiedPath), path.join(directory, copiedPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  const [androidLibraries, iosPackageDirectories, configJson] = await Promise.all([
    listAndroidLibraries(PROJECT_DIRECTORY),
    listIosPackageDirectories(PROJECT_DIRECTORY),
    runExpoTool(PROJECT_DIRECTORY, 'cli', ['config', '--type', 'public', '--json']),
    runExpoTool(directory, 'cli', ['prebuild', '--no-install']),
  ]);
  const routerOptions = JSON.parse(configJson).extra.router;
  return { directory, androidLibraries, iosPackageDirectories, routerOptions };
}
