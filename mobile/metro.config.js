const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

function requireCatalogAddress({ dev, platform }) {
  if (dev || platform === "web" || /^https:\/\/./.test(process.env.EXPO_PUBLIC_CATALOG_URL)) return;
  throw new Error(
    "A phone release needs the catalog host's https address. " +
      "Set EXPO_PUBLIC_CATALOG_URL, for example to https://recipes.example.com, and build again.",
  );
}

// Metro calls this once for each bundle, whether Expo, Gradle or Xcode asked for it.
config.transformer.getTransformOptions = async (entryFiles, bundle) => {
  requireCatalogAddress(bundle);
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
