const fs = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const PUSH_ENTITLEMENT = 'aps-environment';
const PUSH_ENTRY_PATTERN = /\s*<key>aps-environment<\/key>\s*<string>\w+<\/string>/;

/**
 * Removes the push entitlement, which expo-notifications and @bittingz/expo-widgets add
 * unconditionally; the reminder is a local notification. Must be listed after both.
 */
module.exports = function withoutPushEntitlement(config) {
  const extensions = config.extra.eas.build.experimental.ios.appExtensions;
  for (const target of [config.ios, ...extensions]) {
    delete target.entitlements[PUSH_ENTITLEMENT];
  }

  return withFinalizedMod(config, [
    'ios',
    (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      for (const name of [projectName, ...extensions.map((entry) => entry.targetName)]) {
        const filePath = path.join(platformProjectRoot, name, `${name}.entitlements`);
        const contents = fs.readFileSync(filePath, 'utf8');
        fs.writeFileSync(filePath, contents.replace(PUSH_ENTRY_PATTERN, ''));
      }
      return mod;
    },
  ]);
};
