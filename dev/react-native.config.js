module.exports = require('@stillpond/app/react-native.config');
