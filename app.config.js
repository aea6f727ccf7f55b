const { version } = require('./package.json');

module.exports = {
  name: 'Congress Agenda',
  slug: 'congress-agenda',
  scheme: 'congressagenda',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
};
