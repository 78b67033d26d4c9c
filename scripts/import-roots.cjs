// Tells dependency-cruiser, in the form that it reads, where the app's absolute imports start.
const path = require('node:path');

module.exports = {resolve: {modules: [path.join(__dirname, '../app/src'), 'node_modules']}};
