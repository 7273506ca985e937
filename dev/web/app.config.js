const { version } = require('../../package.json');

module.exports = {
  name: 'Strapontin (dev)',
  slug: 'strapontin-dev-web',
  version,
  platforms: ['web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
