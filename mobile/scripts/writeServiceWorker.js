// Adds the service worker to an exported web build: node scripts/writeServiceWorker.js FOLDER
const path = require("node:path");
const { generateSW } = require("workbox-build");

const folder = process.argv[2];

generateSW({
  swDest: path.join(folder, "service-worker.js"),
  globDirectory: folder,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
  // The fonts are exported under a folder named node_modules, which is skipped by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8_000_000,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/\/catalog\//],
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // Only pictures, whose names change with their content. The catalog always goes to its host.
  runtimeCaching: [
    {
      urlPattern: ({ url }) => url.pathname.includes("/catalog/images/"),
      handler: "CacheFirst",
      options: {
        cacheName: "pictures",
        // With CORS the status can be seen, so an error is never kept as a picture.
        fetchOptions: { mode: "cors", credentials: "omit" },
        matchOptions: { ignoreVary: true },
        expiration: { maxEntries: 3000, purgeOnQuotaError: true },
      },
    },
  ],
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  console.log(`The service worker keeps ${count} files for offline use.`);
});
