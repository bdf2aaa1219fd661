const appConfig = require('@pannio/frontend/app.config');

module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
