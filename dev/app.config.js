const config = require('../app.config');

// Relative asset paths would resolve from this directory, which is the dev entry's project root.
const resolveAsset = (path) => require.resolve(`../${path}`);

module.exports = {
  ...config,
  icon: resolveAsset(config.icon),
  web: { favicon: resolveAsset(config.web.favicon) },
};
