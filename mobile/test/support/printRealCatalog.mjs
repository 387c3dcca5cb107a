// Prints the editor's content as a phone would store it. Jest cannot load the backend's modules.
import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { DEFAULT_CONTENT_DIR } from "../../../backend/src/folders.js";
import { publishedFoods } from "../../../backend/src/publish/foods/publishedFoods.js";
import { readContent } from "../../../backend/src/publish/readContent.js";

const { recipes, foods } = readContent(DEFAULT_CONTENT_DIR);
const catalog = { recipes, foods: publishedFoods(foods, recipes), authors: [], resources: [] };
process.stdout.write(packCatalog(catalog, {}));
