module.exports = require('@paytide/mobile/babel.config');
