import type { DisplayStatus } from '../../src/services/externalDisplay/ExternalDisplay';
import { readProjectFile } from './projectFiles';

const NATIVE_SOURCE_PATHS = [
  'android/app/src/main/java/com/rallybeat/app/display/ExternalDisplayModule.kt',
  'ios/Rallybeat/ExternalDisplay/ProjectorSceneDelegate.swift',
];
const STATUSES: DisplayStatus[] = ['disconnected', 'mirroring', 'projecting'];

describe.each(NATIVE_SOURCE_PATHS)('%s', path => {
  test('shows the component that index.js registers', () => {
    const [, componentName] = /registerComponent\('(\w+)'/.exec(readProjectFile('index.js')) ?? [];

    expect(readProjectFile(path)).toContain(`"${componentName}"`);
  });

  test.each(STATUSES)('spells the status "%s" as JavaScript does', status => {
    expect(readProjectFile(path)).toContain(`"${status}"`);
  });
});

test("the external display's scene has its own delegate", () => {
  const delegatePattern = /RoleExternalDisplayNonInteractive.+?MODULE_NAME\)\.(\w+)/s;

  expect(delegatePattern.exec(readProjectFile('ios/Rallybeat/Info.plist'))?.[1]).toBe(
    'ProjectorSceneDelegate',
  );
});
