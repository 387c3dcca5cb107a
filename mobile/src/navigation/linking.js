import { getStateFromPath } from "@react-navigation/native";

/** Every screen's address, for the browser and for arrowroot:// links. */
export const linking = {
  prefixes: ["arrowroot://"],
  // `expo run:android` opens the app at this address, which names no screen.
  filter: (url) => !url.startsWith("arrowroot://expo-development-client"),
  // A browser would take "//queue" for the name of another host.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/+/, "/"), config),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Browse: "",
          Queue: "queue",
          Shopping: "shopping",
          History: "history",
          More: "more",
        },
      },
      Recipe: "recipe/:id",
      Note: "recipe/:id/notes",
      Cook: {
        path: "recipe/:id/cook",
        parse: { servings: Number },
      },
      Author: "author/:id",
      Favorites: "favorites",
      MyNotes: "notes",
      Resources: "resources",
      Settings: "settings",
      Household: "settings/diet",
      Pantry: "settings/pantry",
      About: "about",
      NotFound: "*",
    },
  },
};
