const { name, slug, scheme, version, platforms, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// Native projects are always built from the root's config; this one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: [...platforms, 'web'],
};
