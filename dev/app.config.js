const { expo } = require('../app.json');

// The same app, seen from one folder down.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
