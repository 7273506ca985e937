const { version } = require('../../package.json');

module.exports = {
  name: 'Strapontin (dev)',
  slug: 'strapontin-dev-phone',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
