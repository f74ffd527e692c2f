/* global module, require */
const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Expo applies the config plugin of expo-dev-client wherever the package resolves, which in this
 * repository includes the store build. Running first under its name makes Expo skip it, and with it
 * the local network prompt and the `exp+tenlo` scheme.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
