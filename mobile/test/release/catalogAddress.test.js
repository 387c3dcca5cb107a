import config from "../../metro.config";

jest.mock("expo/metro-config", () => ({ getDefaultConfig: () => ({ transformer: {} }) }));

function bundle(platform, dev, address) {
  process.env.EXPO_PUBLIC_CATALOG_URL = address;
  return config.transformer.getTransformOptions(["index.js"], { platform, dev });
}

describe.each(["ios", "android"])("an %s release", (platform) => {
  test.each(["", "http://recipes.test", "recipes.test", "https://"])(
    "with the catalog address %j is refused, naming the setting",
    async (address) => {
      await expect(bundle(platform, false, address)).rejects.toThrow("EXPO_PUBLIC_CATALOG_URL");
    },
  );
});

test.each([
  ["a phone release with an https address", "android", false, "https://recipes.test"],
  ["development with no address", "ios", true, ""],
  ["a web release with no address", "web", false, ""],
])("%s is bundled", async (_, platform, dev, address) => {
  await expect(bundle(platform, dev, address)).resolves.toHaveProperty("transform");
});
