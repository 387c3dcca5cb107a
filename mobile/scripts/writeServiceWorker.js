// Adds the service worker to an exported web build: node scripts/writeServiceWorker.js FOLDER
const path = require("node:path");
const { generateSW } = require("workbox-build");

const folder = process.argv[2];

// Each function is copied into the worker as text, so it can use nothing else of this file. Some
// hosts call a kind of file that they do not know an octet-stream.
const onlyPictures = {
  cacheWillUpdate: async ({ response }) => {
    const isPicture = /^image\/|octet-stream/i.test(response.headers.get("Content-Type"));
    return response.status === 200 && isPicture ? response : null;
  },
  // The worker of 1.0 also kept a sign-in page, or a host's page for unknown addresses.
  cachedResponseWillBeUsed: async ({ cacheName, request, matchOptions, cachedResponse }) => {
    if (!cachedResponse) return null;
    const isPicture = /^image\/|octet-stream/i.test(cachedResponse.headers.get("Content-Type"));
    if (isPicture) return cachedResponse;
    await (await caches.open(cacheName)).delete(request, matchOptions);
    return null;
  },
};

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
        // With CORS the status and type can be seen. The HTTP cache may hold a bad answer too.
        fetchOptions: { mode: "cors", credentials: "omit", cache: "no-cache" },
        plugins: [onlyPictures],
        matchOptions: { ignoreVary: true },
        expiration: { maxEntries: 3000, purgeOnQuotaError: true },
      },
    },
  ],
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  console.log(`The service worker keeps ${count} files for offline use.`);
});
