const path = require('node:path');

const { getConfig } = require('expo/config');

// Native settings are left out: a phone's debug build is made from the root project.
const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join(__dirname, 'favicon.png') },
};
