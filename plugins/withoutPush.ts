import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local, but expo-notifications always asks for Apple's push service. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
