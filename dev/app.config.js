const sharedConfig = require('../app.shared.config');

module.exports = { ...sharedConfig, platforms: ['ios', 'android', 'web'] };
