import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import BrowseScreen from "../screens/browse/BrowseScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import MoreScreen from "../screens/more/MoreScreen";
import QueueScreen from "../screens/queue/QueueScreen";
import ShoppingScreen from "../screens/shopping/ShoppingScreen";
import FloatingTabs from "./FloatingTabs";

const { Navigator, Screen: Tab } = createBottomTabNavigator();

// A browser would let the Tab key wander through the tabs that lie behind the current one.
const OUT_OF_REACH = Platform.select({ web: { visibility: "hidden" } });

const optionsOfTab = ({ navigation }) => ({
  headerShown: false,
  sceneStyle: navigation.isFocused() ? undefined : OUT_OF_REACH,
});

const renderTabs = (props) => <FloatingTabs {...props} />;

export default function MainTabs() {
  return (
    <Navigator tabBar={renderTabs} backBehavior="history" screenOptions={optionsOfTab}>
      <Tab name="Browse" getComponent={() => BrowseScreen} />
      <Tab name="Queue" getComponent={() => QueueScreen} />
      <Tab name="Shopping" getComponent={() => ShoppingScreen} />
      <Tab name="History" getComponent={() => HistoryScreen} />
      <Tab name="More" getComponent={() => MoreScreen} />
    </Navigator>
  );
}
