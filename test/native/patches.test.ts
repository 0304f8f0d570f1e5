import { listFileNames, readProjectFile } from './projectFiles';

test('react-native-html-to-pdf does not log the HTML on Android', () => {
  const source = readProjectFile(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );

  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});

test('iOS compiles the patched source of React Native', () => {
  expect(readProjectFile('ios/Podfile')).toContain("ENV['RCT_USE_PREBUILT_RNCORE'] = '0'");
});

test.each(listFileNames('patches', /\.patch$/))('%s is for the installed version', fileName => {
  const [packageName] = fileName.split('+');
  const { version } = JSON.parse(readProjectFile(`node_modules/${packageName}/package.json`));

  expect(fileName).toBe(`${packageName}+${version}.patch`);
});
