module.exports = require('./previewMetroConfig')(__dirname);
