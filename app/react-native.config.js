const { createAutolinkingConfig } = require('./configs/native/autolinking');

module.exports = createAutolinkingConfig(__dirname);
