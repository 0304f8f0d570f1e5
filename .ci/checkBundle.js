// Fails if the release bundle at the given path contains development code.
const { readFileSync, statSync } = require('node:fs');
const { basename, relative } = require('node:path');

const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|e2e|test)\/|node_modules\/react-native-web\//;

const bundlePath = process.argv[2];
const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
const modulePaths = sources.map(source => relative('.', source));

if (!modulePaths.includes('App.tsx')) {
  throw new Error(`The source map of ${bundlePath} does not list App.tsx`);
}
const developmentPaths = modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path));
if (developmentPaths.length > 0) {
  throw new Error(`${bundlePath} contains development modules: ${developmentPaths.join(', ')}`);
}
const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
console.log(`${basename(bundlePath)}: ${megabytes} MB, no development module`);
