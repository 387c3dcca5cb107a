/** Works the app in a Playwright page as a person would: by the roles and names of its controls. */
export function drive(page, url) {
  const control = (role) => (name) => page.getByRole(role, { name, exact: true });
  const button = control("button");
  const overlay = () => page.getByRole("dialog").last();

  /** Presses a control of the top sheet or dialog, and waits for that to leave. */
  async function choose(name, role = "button") {
    const leaving = await overlay().elementHandle();
    await overlay().getByRole(role, { name, exact: true }).click();
    await leaving.waitForElementState("hidden");
  }

  async function fromMenu(menuName, itemName) {
    await button(menuName).first().click();
    await choose(itemName);
  }

  const tab = (name) => page.getByRole("tab", { name }).click();
  const search = (text) => control("searchbox")("Search recipes or ingredients").fill(text);

  return {
    button,
    checkbox: control("checkbox"),
    radio: control("radio"),
    textbox: control("textbox"),
    overlay,
    choose,
    fromMenu,
    tab,
    search,
    press: (name) => button(name).click(),

    async open(path = "/") {
      await page.goto(url + path);
      await page.getByRole("button").first().waitFor();
    },

    async openRecipe(title) {
      await tab("Browse");
      await search(title);
      await page.getByRole("button", { name: `${title},` }).click();
    },

    /** On the Household screen. */
    async addPerson(name, ...flags) {
      await button("Add a person").click();
      await control("textbox")("Name").fill(name);
      for (const flag of flags) await control("checkbox")(flag).click();
      await choose("Save");
    },

    /** `day` is how the name of its button starts. */
    async planFromCard(title, day) {
      await control("checkbox")(`Queue ${title}`).click();
      await fromMenu("Pick a day", new RegExp(`^${day}`));
    },

    async setFilters(...names) {
      await button(/^Filters/).click();
      for (const name of names)
        await overlay().getByRole("checkbox", { name, exact: true }).click();
      await choose(/^Show /);
    },
  };
}
