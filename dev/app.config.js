const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle, extra } = appConfig;

// The native project is always built from the root config; this one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: [...appConfig.platforms, 'web'],
};
