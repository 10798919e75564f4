const createAppConfig = require('../createAppConfig');

// An id of its own lets a phone keep the store build, with its data, beside this one.
module.exports = ({ projectRoot }) =>
  createAppConfig({
    projectRoot,
    name: 'Loadcall Dev',
    applicationId: process.env.APPLICATION_ID ?? 'app.loadcall.dev',
  });
