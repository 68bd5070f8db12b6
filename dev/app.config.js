const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: releaseConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// The other fields of the release config apply only to a native build.
const { name, slug, version, orientation, userInterfaceStyle, experiments, extra, ios } =
  releaseConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
  ios,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.resolve(__dirname, '../assets/icons/icon.png') },
};
