const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON_PATH = path.join(__dirname, '../assets/images/notification-icon.png');
const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the drawable that localNotifier names. Android would draw the launcher icon as a blank disc. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(ICON_PATH, path.join(modConfig.modRequest.platformProjectRoot, RESOURCE_PATH));
      return modConfig;
    },
  ]);
};
