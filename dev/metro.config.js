const path = require('node:path');

const config = require('../metro.base')(__dirname);

config.watchFolders.push(
  ...['src', 'assets', 'modules'].map((name) => path.join(__dirname, '..', name)),
);

module.exports = config;
