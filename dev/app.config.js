const baseConfig = require('@pannio/frontend/base.config');

module.exports = { ...baseConfig, platforms: [...baseConfig.platforms, 'web'] };
