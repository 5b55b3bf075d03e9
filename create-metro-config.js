const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Shared by the production project at the root and the dev project in dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = ['server', 'e2e', 'screenshots']
    .map((directory) => path.join(__dirname, directory, path.sep))
    .map((prefix) => new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`))
    .concat(config.resolver.blockList);
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
