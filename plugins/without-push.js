const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement even to an app with local reminders only. List this before it. */
module.exports = config =>
    withEntitlementsPlist(config, modified => {
        delete modified.modResults['aps-environment'];
        return modified;
    });
