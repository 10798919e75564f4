const createAppConfig = require('./createAppConfig');
const withServerLinks = require('./plugins/withServerLinks');

module.exports = ({ projectRoot }) => {
  const config = createAppConfig({
    projectRoot,
    name: 'Loadcall',
    applicationId: process.env.APPLICATION_ID ?? 'app.loadcall.mobile',
    buildNumber: Number(process.env.BUILD_NUMBER ?? 1),
  });
  config.plugins.push([withServerLinks, { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }]);
  return config;
};
