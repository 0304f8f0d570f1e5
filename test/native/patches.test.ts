import { readProjectFile } from './projectFiles';

test('react-native-html-to-pdf does not log the HTML on Android', () => {
  const source = readProjectFile(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );

  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});

describe('react-native-sound on iOS', () => {
  const source = readProjectFile('node_modules/react-native-sound/ios/RNSound.mm');

  test('does not combine mixing with an option that Playback rejects', () => {
    expect(source).not.toMatch(/OptionMixWithOthers.*OptionAllowBluetooth/);
  });

  test('ignores audio session changes after a sound has finished', () => {
    expect(source).toContain('if (![self callbackForKey:@(self._key)])');
  });
});
