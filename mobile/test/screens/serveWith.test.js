import { SALMON, SOUP } from "../fixtures/recipes";
import { createDevice } from "../support/device";
import { expectShown, openApp, tap } from "../support/phone";

test("a main shows its nutrition and cooker line, and is planned together with its side", async () => {
  const main = {
    ...SALMON,
    serveWith: [SOUP.id, "retired"],
    nutrition: [450, 36, 5, 2, 31, 720],
    cookerNote: "Two hours on low.",
  };
  await openApp({ device: createDevice({ recipes: [main, SOUP] }), path: `recipe/${main.id}` });
  expectShown("Estimate", "450", "720 mg", "Two hours on low.");

  await tap(`Plan ${SOUP.title} on the same day`, /^Friday, Jan 8/);
  expectShown(/^Both planned for /);
});
