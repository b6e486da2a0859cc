const config = require('../app.config');

// Asset paths resolve from this directory, which is the dev entry's project root.
module.exports = {
  ...config,
  icon: `../${config.icon}`,
  web: { favicon: `../${config.web.favicon}` },
};
