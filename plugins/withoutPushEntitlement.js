const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications and expo-widgets add aps-environment, although the app sends only local
// notifications. Mods run in reverse order, so app.json lists this plugin before both.
module.exports = function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});
};
