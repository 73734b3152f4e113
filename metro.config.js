const { getConfig } = require('expo/config');

const config = require('./metro.base')(__dirname);

// The web build inlines the app config, and Metro's cache would not notice that it changed.
config.cacheVersion = getConfig(__dirname).exp.extra.firebase.appId ?? config.cacheVersion;

module.exports = config;
