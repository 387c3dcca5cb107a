import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AuthorScreen from "../screens/browse/AuthorScreen";
import CookScreen from "../screens/cook/CookScreen";
import HouseholdScreen from "../screens/household/HouseholdScreen";
import AboutScreen from "../screens/more/AboutScreen";
import FavoritesScreen from "../screens/more/FavoritesScreen";
import MyNotesScreen from "../screens/more/MyNotesScreen";
import ResourcesScreen from "../screens/more/ResourcesScreen";
import NoteScreen from "../screens/recipe/NoteScreen";
import RecipeScreen from "../screens/recipe/RecipeScreen";
import PantryScreen from "../screens/settings/PantryScreen";
import PreferencesScreen from "../screens/settings/PreferencesScreen";
import UnderCookingBar from "../screens/shared/cooking/UnderCookingBar";
import NotFoundScreen from "../screens/shared/routing/NotFoundScreen";
import MainTabs from "./MainTabs";
import Scene, { STACK_PRESENTATION } from "./Scene";

const { Navigator, Screen: Route } = createNativeStackNavigator();

const screenLayout = ({ route, children }) => (
  <Scene>{route.name === "Cook" ? children : <UnderCookingBar>{children}</UnderCookingBar>}</Scene>
);

// A link to another recipe must not inherit this one's typing.
const onePerRecipe = ({ params }) => params.id;

// getComponent, with Metro's inline requires, leaves a screen's code unread until it is opened.
export default function AppStack() {
  return (
    <Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      <Route name="Tabs" component={MainTabs} />
      <Route name="Recipe" getComponent={() => RecipeScreen} />
      <Route
        name="Note"
        getId={onePerRecipe}
        getComponent={() => NoteScreen}
        options={{ title: "Notes" }}
      />
      <Route
        name="Cook"
        getComponent={() => CookScreen}
        options={{ title: "Cooking", gestureEnabled: false }}
      />
      <Route name="Author" getComponent={() => AuthorScreen} />
      <Route name="Favorites" getComponent={() => FavoritesScreen} />
      <Route name="MyNotes" getComponent={() => MyNotesScreen} options={{ title: "My notes" }} />
      <Route name="Resources" getComponent={() => ResourcesScreen} />
      <Route name="Settings" getComponent={() => PreferencesScreen} />
      <Route name="Household" getComponent={() => HouseholdScreen} />
      <Route name="Pantry" getComponent={() => PantryScreen} />
      <Route name="About" getComponent={() => AboutScreen} />
      <Route name="NotFound" getComponent={() => NotFoundScreen} options={{ title: "Not found" }} />
    </Navigator>
  );
}
