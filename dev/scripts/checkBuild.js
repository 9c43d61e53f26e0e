// Builds the release Hermes bundles and the native projects in a temporary directory, and checks
// that they hold nothing from dev/ and ask only for the expected permissions.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT, runCommand } from '../stack/commands';
import { EXPO_PATH, ROOT_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|__tests__|e2e|benchmarks|reliability)\//;

const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'firebase.config.js',
  'locales/native',
  'package.json',
  'react-native.config.js',
  'tools/device/parseApiUrl.js',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
];

const EXPECTED_IOS_PROMPTS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this one, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const runExpo = (args, cwd) =>
  runCommand(EXPO_PATH, args, {
    cwd,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      CI: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

const checkBundles = (outputDirectory) => {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], ROOT_DIRECTORY);
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(sources.includes('/App.js'), 'Source map paths must be relative to the project root');
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(`${platform} Hermes bundle: ${(fs.statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
  }
};

const checkNativeProjects = (projectDirectory) => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const manifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const infoPlist = readText(projectDirectory, 'ios/FieldJobPhoto/Info.plist');
  // A blocked permission carries a tools:node attribute, so it does not match.
  assert.deepEqual(
    listMatches(manifest, /"android\.permission\.(\w+)"\/>/g),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.deepEqual(listMatches(infoPlist, /<key>(NS\w+UsageDescription)</g), EXPECTED_IOS_PROMPTS);
};

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'field-job-photo-build-'));
process.on('exit', () => fs.rmSync(temporaryDirectory, { force: true, recursive: true }));

checkNativeProjects(path.join(temporaryDirectory, 'project'));
checkBundles(path.join(temporaryDirectory, 'bundles'));
