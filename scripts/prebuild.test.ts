import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WIDGET_NAMES } from '../src/features/widgets/types';
import { EXPO_CLI, EXPO_ENV } from './lib/expo-export';
import { fromRoot } from './lib/paths';

const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules'];
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory;

function runNode(cwd, ...args) {
  return execFileSync(process.execPath, args, {
    cwd,
    env: EXPO_ENV,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const readOutput = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

// Prebuild writes into the project, so it runs in a temporary copy.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'marhala-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(fromRoot(input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runNode(projectDirectory, EXPO_CLI, 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  test.each(WIDGET_NAMES)('builds the %s widget into its extension', (widgetName) => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${widgetName}()`);
    expect(readOutput('ios/Marhala.xcodeproj/project.pbxproj')).toContain(
      `${widgetName}.swift in Sources`,
    );
  });

  test.each(['Marhala', 'ExpoWidgetsTarget'])('gives %s the shared app group', (target) => {
    expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain('group.app.marhala');
  });

  test('opens marhala:// links', () => {
    expect(readOutput('ios/Marhala/Info.plist')).toContain('<string>marhala</string>');
  });
});

describe('the Android project', () => {
  test.each(WIDGET_NAMES)('has the %s receiver that the alarm targets', (widgetName) => {
    expect(readOutput(ANDROID_MANIFEST)).toContain(
      `<receiver android:name=".widget.${widgetName}"`,
    );
  });

  test('may request exact alarms', () => {
    expect(readOutput(ANDROID_MANIFEST)).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });

  test('opens marhala:// links', () => {
    expect(readOutput(ANDROID_MANIFEST)).toContain('android:scheme="marhala"');
  });

  test('links the alarm module', () => {
    const autolinkingCli = require.resolve('expo/bin/autolinking');
    const output = runNode(projectDirectory, autolinkingCli, 'resolve', '-p', 'android', '--json');
    expect(output).toContain('app.marhala.widgetalarm.WidgetAlarmModule');
  });
});
