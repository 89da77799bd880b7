const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..', 'domain')];
config.resolver.nodeModulesPaths = [join(__dirname, 'node_modules')];

// Paper asks for a second icon font of 1.3 MB, which the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/icons\/MaterialCommunityIcons$/, 'icons/MaterialIcons'),
    platform,
  );

module.exports = config;
