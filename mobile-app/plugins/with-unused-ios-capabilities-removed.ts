import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins.js";

/**
 * Removes expo-notifications' push entitlement, since all notifications are local, and expo-task-manager's
 * background fetch mode, since the only task is the location task. Mods run in reverse order: list this plugin first.
 */
const withUnusedIosCapabilitiesRemoved: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return mod;
  });
};

export default withUnusedIosCapabilitiesRemoved;
