import { createNativeStackNavigator } from "@react-navigation/native-stack";
import UnderCookingBar from "../screens/shared/cooking/UnderCookingBar";
import LaterScreen from "./LaterScreen";
import MainTabs from "./MainTabs";
import Scene, { STACK_PRESENTATION } from "./Scene";

const { Navigator, Screen: Route } = createNativeStackNavigator();

const screenLayout = ({ route, children }) => (
  <Scene>{route.name === "Cook" ? children : <UnderCookingBar>{children}</UnderCookingBar>}</Scene>
);

// A link to another recipe must not inherit this one's typing.
const onePerRecipe = ({ params }) => params.id;

export default function AppStack() {
  return (
    <Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      <Route name="Tabs" component={MainTabs} />
      <Route name="Recipe" component={LaterScreen} />
      <Route
        name="Note"
        getId={onePerRecipe}
        component={LaterScreen}
        options={{ title: "Notes" }}
      />
      <Route
        name="Cook"
        component={LaterScreen}
        options={{ title: "Cooking", gestureEnabled: false }}
      />
      <Route name="Author" component={LaterScreen} />
      <Route name="Favorites" component={LaterScreen} />
      <Route name="MyNotes" component={LaterScreen} options={{ title: "My notes" }} />
      <Route name="Resources" component={LaterScreen} />
      <Route name="Settings" component={LaterScreen} />
      <Route name="Household" component={LaterScreen} />
      <Route name="Pantry" component={LaterScreen} />
      <Route name="About" component={LaterScreen} />
      <Route name="NotFound" component={LaterScreen} options={{ title: "Not found" }} />
    </Navigator>
  );
}
