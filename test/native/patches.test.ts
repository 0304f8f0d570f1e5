import { readProjectFile } from './projectFiles';

test('react-native-html-to-pdf does not log the HTML on Android', () => {
  const source = readProjectFile(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );

  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});
