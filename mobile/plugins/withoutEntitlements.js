const { withEntitlementsPlist } = require('expo/config-plugins');

/** Takes back entitlements that an installed package claims by itself. A free Apple ID can sign none of them. */
module.exports = function withoutEntitlements(config, names) {
  return withEntitlementsPlist(config, (entitlements) => {
    for (const name of names) delete entitlements.modResults[name];
    return entitlements;
  });
};
