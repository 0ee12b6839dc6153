const { version } = require('../package.json');

// A project root inherits nothing from its parent. The native project is generated from
// the root app.config.ts, so only the values that the bundler and the app read are here.
module.exports = {
  name: 'Mealjot',
  slug: 'mealjot',
  scheme: 'mealjot',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
