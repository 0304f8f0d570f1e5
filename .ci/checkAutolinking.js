// Reads the output of `react-native config`, and fails if a native library is not autolinked.
const { readFileSync } = require('node:fs');
const { dependencies } = require('../package.json');

const linkedLibraries = JSON.parse(readFileSync(0, 'utf8')).dependencies;
const nativeNames = Object.keys(dependencies).filter(name => /(^|[@/])react-native-/.test(name));
const unlinkedNames = nativeNames.filter(name => {
  const platforms = linkedLibraries[name]?.platforms;
  return !platforms?.android || !platforms?.ios;
});

if (unlinkedNames.length > 0) {
  throw new Error(`Not autolinked on both platforms: ${unlinkedNames.join(', ')}`);
}
console.log(`${nativeNames.length} native libraries are autolinked on both platforms`);
