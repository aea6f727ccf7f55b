const { version } = require('./package.json');

/** The Expo settings that the release configuration and the one in dev/ have in common. */
module.exports = {
  name: 'Congress Agenda',
  slug: 'congress-agenda',
  scheme: 'congressagenda',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
};
