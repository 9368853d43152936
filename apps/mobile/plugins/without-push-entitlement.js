const { withEntitlementsPlist } = require('expo/config-plugins');

/** Timers and reminders are local notifications, which need no push entitlement. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
