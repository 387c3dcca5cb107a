import fc from "fast-check";
import { mailtoLink, messageText } from "../../src/domain/shopping/listText";
import { selectListWarnings } from "../../src/store/shopping/listWarnings";
import { selectAislesLeft } from "../../src/store/shopping/shopping";
import { line } from "../fixtures/foods";
import { BUTTER } from "../fixtures/recipes";
import { launchApp, launchWithList } from "../support/device";
import { forAll } from "../support/forAll";

const fieldsOfLink = (body) => [...new URL(mailtoLink(body)).searchParams];

async function mailWithItem(name) {
  const app = await launchApp();
  await app.type(name);
  return app.mail();
}

test.each([
  [
    "aisle",
    "us",
    [
      ["Shopping list, by aisle"],
      ["Meat & Seafood", "[ ] Bacon: 4 oz — No sugar in the cure", "[x] Beef: 1 lb"],
      ["Oils & Vinegars", "[ ] Coconut oil: 1 ½ tbsp — Instead of butter"],
      ["Other", "[ ] foil"],
    ],
  ],
  [
    "recipe",
    "metric",
    [
      ["Shopping list, by recipe"],
      ["dish 1", "[ ] Coconut oil: 21 g — Instead of butter", "[x] Beef: 450 g"],
      ["dish 2", "[ ] Bacon: 4 oz (US) — No sugar in the cure"],
      ["Other items", "[ ] foil"],
    ],
  ],
])("the text follows the %s view and %s units, with CRLF line ends", async (view, units, parts) => {
  const app = await launchWithList(
    [line("beef", "1 lb", "450 g"), BUTTER],
    [line("bacon", "4 oz")],
  );
  await app.list("dish 1", { fat: "coconut-oil" });
  await app.type("foil");
  await app.tapRow("beef");
  await app.set({ units });
  expect(app.mail(view)).toBe(parts.map((lines) => `${lines.join("\r\n")}\r\n`).join("\r\n"));
});

test("a message has only what is left, and both carry the diet warnings", async () => {
  const app = await launchWithList([line("beef", "1 lb"), line("lemon", "3/2"), BUTTER]);
  await app.addPerson("Youngest", { avoid: ["lemon"] });
  await app.tapRow("beef");
  const wording = { units: "us", warnings: app.select(selectListWarnings) };
  const [title, warning, ...aisles] = messageText(app.select(selectAislesLeft), wording).split(
    "\n\n",
  );
  expect(title).toBe("Shopping list: 2 items");
  expect(warning).toMatch(/^Warning: dish 1 — Not for Youngest: lemon/);
  expect(aisles).toEqual(["Produce\n• Lemons: 2 (1 ½)", "Eggs & Dairy\n• Butter: 2 tbsp"]);
  expect(app.mail()).toContain(`\r\n${warning}\r\n`);
});

test.each([
  ["&bcc=someone@example.com", "&bcc=someone@example.com"],
  ["<script>alert(1)</script>", "<script>alert(1)</script>"],
  ["50% off %0A #1 + more?", "50% off %0A #1 + more?"],
  ["🥕 جزر גזר", "🥕 جزر גזר"],
  ["one\ntwo\rthree\r\nfour", "one\r\ntwo\r\nthree\r\nfour"],
  ["half an emoji \ud83e", "half an emoji \ufffd"],
])("%j stays text in the composer", async (typed, sent) => {
  expect(fieldsOfLink(await mailWithItem(typed))).toEqual([
    ["subject", "Shopping list"],
    ["body", expect.stringContaining(`[ ] ${sent}\r\n`)],
  ]);
});

test("the link carries any text whole, however long", () =>
  forAll([fc.string({ unit: "binary", minLength: 1 })], (text) => {
    const body = text.repeat(500);
    expect(fieldsOfLink(body)[1]).toEqual(["body", body]);
  }));
