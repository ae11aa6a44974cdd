import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { API_HOST, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';
const APP_GROUP = '<string>group.br.com.rendeu.app</string>';
const INCLUDE_DATABASES = '<include domain="file" path="SQLite" />';

const declarePermission = (name: string) =>
  `<uses-permission android:name="android.permission.${name}"/>`;

/** The text that each generated file must contain. */
const EXPECTED_TEXTS: Record<string, string[]> = {
  [`${ANDROID_MAIN}/AndroidManifest.xml`]: [
    declarePermission('ACCESS_FINE_LOCATION'),
    declarePermission('ACCESS_BACKGROUND_LOCATION'),
    declarePermission('RECEIVE_BOOT_COMPLETED'),
    'android:name="com.google.android.geo.API_KEY" android:value="sample-maps-key"',
    '<receiver android:name=".widget.MonthSummary"',
    '<data android:scheme="rendeu"/>',
    '<intent-filter android:autoVerify="true"',
    `<data android:scheme="https" android:host="${API_HOST}" android:pathPrefix="/invite/"/>`,
    'android:allowBackup="true"',
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ],
  [`${ANDROID_MAIN}/res/xml/widgetprovider_monthsummary.xml`]: [
    'android:updatePeriodMillis="1800000"',
    'android:resizeMode="horizontal"',
  ],
  [`${ANDROID_MAIN}/res/xml/backup_rules.xml`]: [INCLUDE_DATABASES],
  [`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`]: [
    `<cloud-backup>${INCLUDE_DATABASES}</cloud-backup>`,
    `<device-transfer>${INCLUDE_DATABASES}</device-transfer>`,
  ],
  'ios/Rendeu/Info.plist': [
    '<key>NSLocationWhenInUseUsageDescription</key>',
    '<key>NSLocationAlwaysAndWhenInUseUsageDescription</key>',
    '<string>location</string>',
    '<string>rendeu</string>',
    '<string>com.googleusercontent.apps.sample</string>',
    APP_GROUP,
  ],
  'ios/Rendeu/Supporting/pt-BR.lproj/InfoPlist.strings': [
    'NSLocationWhenInUseUsageDescription = "O Rendeu usa sua localização',
    'NSLocationAlwaysAndWhenInUseUsageDescription = "Com “Sempre”',
  ],
  'ios/Rendeu/Supporting/en.lproj/InfoPlist.strings': [
    'NSLocationWhenInUseUsageDescription = "Rendeu uses your location',
    'NSLocationAlwaysAndWhenInUseUsageDescription = "With “Always”',
  ],
  'ios/Rendeu/Rendeu.entitlements': [
    '<key>com.apple.developer.applesignin</key>',
    `<string>applinks:${API_HOST}</string>`,
    APP_GROUP,
  ],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/MonthSummary.swift': ['[.systemSmall, .systemMedium]'],
  'ios/Rendeu.xcodeproj/project.pbxproj': ['br.com.rendeu.app.widgets', 'sentry-xcode.sh'],
  'android/app/build.gradle': ['sentry.gradle'],
};

const FORBIDDEN_TEXTS: Record<string, string[]> = {
  [`${ANDROID_MAIN}/AndroidManifest.xml`]: [
    declarePermission('FOREGROUND_SERVICE_LOCATION'),
    declarePermission('SCHEDULE_EXACT_ALARM'),
    'android:usesCleartextTraffic="true"',
  ],
  'ios/Rendeu/Info.plist': ['NSMotionUsageDescription', 'NSFaceIDUsageDescription'],
  // Complete protection would make the database unreadable while the phone is locked.
  'ios/Rendeu/Rendeu.entitlements': ['NSFileProtectionComplete'],
};

function checkFile(projectRoot: string, relativePath: string): string[] {
  const filePath = path.join(projectRoot, relativePath);
  if (!existsSync(filePath)) {
    return [`Prebuild did not generate ${relativePath}`];
  }
  const content = readFileSync(filePath, 'utf8');
  const missingTexts = EXPECTED_TEXTS[relativePath]?.filter((text) => !content.includes(text));
  const forbiddenTexts = FORBIDDEN_TEXTS[relativePath]?.filter((text) => content.includes(text));
  return [
    ...(missingTexts ?? []).map((text) => `${relativePath} lacks ${text}`),
    ...(forbiddenTexts ?? []).map((text) => `${relativePath} contains ${text}`),
  ];
}

/** Runs prebuild in a temporary directory and returns the failures. */
export function checkNativeProjects(): string[] {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'rendeu-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectRoot, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
    runExpo(projectRoot, ['prebuild', '--no-install']);
    return Object.keys(EXPECTED_TEXTS).flatMap((filePath) => checkFile(projectRoot, filePath));
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}
