const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = 'assets/identity/notification.png';
// 96 pixels are the 24 dp of a status bar icon at this density.
const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds Android's status bar icon, as Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, SOURCE_PATH), path.join(platformProjectRoot, RESOURCE_PATH));
      return modConfig;
    },
  ]);
};
