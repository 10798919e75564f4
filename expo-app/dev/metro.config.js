const { copyFileSync } = require('node:fs');
const path = require('node:path');
const createMetroConfig = require('../createMetroConfig');

// Expo serves only this project's public directory, and the manifest desk loads its worker from there.
const WORKER_PATH = 'public/backgroundTimer.js';
copyFileSync(path.join(__dirname, '..', WORKER_PATH), path.join(__dirname, WORKER_PATH));

module.exports = createMetroConfig(__dirname);
