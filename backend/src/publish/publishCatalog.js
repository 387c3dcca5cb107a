import { DEFAULT_CONTENT_DIR, DEFAULT_PUBLISHED_DIR, DRAFTS_DIR } from "../folders.js";
import { refuseIfAny } from "./ContentError.js";
import { renamingProblems } from "./foods/publishedFoods.js";
import { assembleCatalog } from "./output/assembleCatalog.js";
import { isSameCatalog, listChanges } from "./output/changes.js";
import { fetchLiveRelease } from "./output/liveRelease.js";
import { refusalsByPhone } from "./output/phoneRefusals.js";
import { highestVersionIn, openPublishedFolder } from "./output/publishedFolder.js";
import { largeRemovals } from "./output/removals.js";
import { nextVersion, outlast } from "./output/versions.js";
import { writeRelease } from "./output/writeRelease.js";
import { originOf } from "./pages/addresses.js";
import { outdatedPages } from "./pages/outdatedPages.js";
import { readContent } from "./readContent.js";

const versionOf = (release) => release?.manifest.version ?? 0;

/**
 * Checks the content and writes `outDir/catalog`, to be served from `origin`. It follows on from
 * the folder's release, or from that at the origin `liveUrl` if it is newer. Gives
 * `{manifest, isNewVersion, changes, notices, pages}`, or throws a ContentError or a PublishError.
 */
export async function publishCatalog({
  isDraft = false,
  contentDir = DEFAULT_CONTENT_DIR,
  outDir = isDraft ? DRAFTS_DIR : DEFAULT_PUBLISHED_DIR,
  allowRemovals = isDraft,
  liveUrl,
  origin: typedOrigin = liveUrl,
  now = new Date(),
  limits,
  cache,
  onProgress = () => {},
} = {}) {
  const refuse = (messages) =>
    refuseIfAny(messages.map((message) => ({ file: contentDir, message })));
  const highestAtStart = highestVersionIn(outDir);
  const contentAtStart = readContent(contentDir, cache);

  const folder = await openPublishedFolder(outDir);
  try {
    const highestHere = highestVersionIn(outDir);
    // A run that overtook this one may have published later edits of the same files.
    const content =
      highestHere === highestAtStart ? contentAtStart : readContent(contentDir, cache);
    const { notices } = content;
    const here = await folder.readCurrent();
    const live = liveUrl ? await fetchLiveRelease(liveUrl) : null;
    const origin = typedOrigin ? originOf(typedOrigin) : null;
    const last = versionOf(live) > versionOf(here) ? live : here;
    const earlier = last?.catalog;
    refuseIfAny(renamingProblems(content.foods, earlier?.foods));
    if (!allowRemovals) refuse(largeRemovals(earlier, content));

    const publishedAt = now.toISOString();
    const catalog = await assembleCatalog(content, { folder, earlier, publishedAt, onProgress });
    const updates = outdatedPages(catalog, { folder, served: here?.catalog, earlier, origin });
    const pages = { written: updates.length, origin };
    if (earlier && isSameCatalog(earlier, { version: versionOf(last), ...catalog })) {
      await writeRelease(last === here ? null : last, updates, folder);
      return { manifest: last.manifest, isNewVersion: false, changes: [], notices, pages };
    }

    const highest = Math.max(highestHere, versionOf(last));
    const version = nextVersion({ catalog, highest, now, isDraft });
    const manifest = { version, publishedAt, recipeCount: catalog.recipes.length };
    const release = { manifest, catalog: { version, ...catalog } };
    refuse(refusalsByPhone(release, limits));
    await writeRelease(release, updates, folder);
    await outlast(version);
    const changes = earlier ? listChanges(earlier, catalog) : [];
    return { manifest, isNewVersion: true, changes, notices, pages };
  } finally {
    await folder.close();
  }
}
