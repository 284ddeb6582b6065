import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins.js";

const SIZE_PROPERTY = "AsyncStorage_db_size_in_MB";

/** Raises Android's 6 MB cap on AsyncStorage. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMB: number }> = (config, { sizeMB }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.type !== "property" || item.key !== SIZE_PROPERTY),
      { type: "property", key: SIZE_PROPERTY, value: String(sizeMB) },
    ];
    return mod;
  });

export default withAsyncStorageSize;
