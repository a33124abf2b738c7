const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications claims Apple's push service, but every notification is raised on the device. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
