import { version } from '../../package.json';
import { listFileNames, listXcodeBuildFiles, readProjectFile } from './projectFiles';

const fontFileNames = listFileNames('src/assets/fonts', /\.otf$/);
const toneFileNames = listFileNames('src/assets/tones', /\.wav$/);

describe('iOS', () => {
  test.each([...fontFileNames, ...toneFileNames, 'PrivacyInfo.xcprivacy'])(
    'bundles %s',
    fileName => {
      expect(listXcodeBuildFiles('Resources')).toContain(fileName);
    },
  );

  test.each(fontFileNames)('registers the font %s', fileName => {
    expect(readProjectFile('ios/Rallybeat/Info.plist')).toContain(`<string>${fileName}</string>`);
  });

  test.each(listFileNames('ios/Rallybeat', /\.(swift|mm)$/))('has %s in its target', fileName => {
    expect(listXcodeBuildFiles('Sources')).toContain(fileName);
  });

  test('has the deployment target of react-native-zip-archive', () => {
    const platformPattern = /(?<=:ios, ')[\d.]+/g;
    const podspec = readProjectFile('node_modules/react-native-zip-archive/RNZipArchive.podspec');
    const project = readProjectFile('ios/Rallybeat.xcodeproj/project.pbxproj');
    const expectedTargets = podspec.match(platformPattern);

    expect(readProjectFile('ios/Podfile').match(platformPattern)).toEqual(expectedTargets);
    expect([...new Set(project.match(/(?<=DEPLOYMENT_TARGET = )[^;]+/g))]).toEqual(expectedTargets);
  });

  test('has the version of package.json in both configurations', () => {
    const project = readProjectFile('ios/Rallybeat.xcodeproj/project.pbxproj');

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });
});

describe('Android', () => {
  const buildScript = readProjectFile('android/app/build.gradle');

  test.each([
    ['src/assets/fonts', 'assets/fonts'],
    ['src/assets/tones', 'res/raw'],
  ])('copies %s to %s', (source, destination) => {
    expect(buildScript).toContain(`from("../../${source}") { into("${destination}") }`);
  });

  test.each(toneFileNames)('accepts %s as a resource name', fileName => {
    expect(fileName).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });
});
