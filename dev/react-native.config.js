// Autolinking evaluates this file as CommonJS, whatever the package's type.
const { createAutolinkingConfig } = require('@stillpond/app/configs/native/autolinking');

module.exports = createAutolinkingConfig(__dirname);
