module.exports = require('@pannio/frontend/babel.config');
