// All that the first screen does not need: the other screens, by route, and the frame of a sheet.
// Reanimated, Gesture Handler and what is built on them may be reached only from here.
import SheetFrame from "../components/overlays/SheetFrame";
import AuthorScreen from "../screens/browse/AuthorScreen";
import CookScreen from "../screens/cook/CookScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import HouseholdScreen from "../screens/household/HouseholdScreen";
import AboutScreen from "../screens/more/AboutScreen";
import FavoritesScreen from "../screens/more/FavoritesScreen";
import MoreScreen from "../screens/more/MoreScreen";
import MyNotesScreen from "../screens/more/MyNotesScreen";
import ResourcesScreen from "../screens/more/ResourcesScreen";
import QueueScreen from "../screens/queue/QueueScreen";
import NoteScreen from "../screens/recipe/NoteScreen";
import RecipeScreen from "../screens/recipe/RecipeScreen";
import PantryScreen from "../screens/settings/PantryScreen";
import PreferencesScreen from "../screens/settings/PreferencesScreen";
import NotFoundScreen from "../screens/shared/routing/NotFoundScreen";
import ShoppingScreen from "../screens/shopping/ShoppingScreen";

// Functions, so that with Metro's inline requires a part's code is unread until it is drawn.
export const LATER_PARTS = {
  About: (props) => <AboutScreen {...props} />,
  Author: (props) => <AuthorScreen {...props} />,
  Cook: (props) => <CookScreen {...props} />,
  Favorites: (props) => <FavoritesScreen {...props} />,
  History: (props) => <HistoryScreen {...props} />,
  Household: (props) => <HouseholdScreen {...props} />,
  More: (props) => <MoreScreen {...props} />,
  MyNotes: (props) => <MyNotesScreen {...props} />,
  Note: (props) => <NoteScreen {...props} />,
  NotFound: (props) => <NotFoundScreen {...props} />,
  Pantry: (props) => <PantryScreen {...props} />,
  Queue: (props) => <QueueScreen {...props} />,
  Recipe: (props) => <RecipeScreen {...props} />,
  Resources: (props) => <ResourcesScreen {...props} />,
  Settings: (props) => <PreferencesScreen {...props} />,
  Shopping: (props) => <ShoppingScreen {...props} />,
  SheetFrame: (props) => <SheetFrame {...props} />,
};
