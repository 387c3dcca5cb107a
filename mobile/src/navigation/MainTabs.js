import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BrowseScreen from "../screens/browse/BrowseScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import MoreScreen from "../screens/more/MoreScreen";
import QueueScreen from "../screens/queue/QueueScreen";
import ShoppingScreen from "../screens/shopping/ShoppingScreen";
import { screenLayout } from "./coveredScreens";
import FloatingTabs from "./FloatingTabs";

const { Navigator, Screen: Tab } = createBottomTabNavigator();

const renderTabs = (props) => <FloatingTabs {...props} />;

export default function MainTabs() {
  return (
    <Navigator
      tabBar={renderTabs}
      screenLayout={screenLayout}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab name="Browse" getComponent={() => BrowseScreen} />
      <Tab name="Queue" getComponent={() => QueueScreen} />
      <Tab name="Shopping" getComponent={() => ShoppingScreen} />
      <Tab name="History" getComponent={() => HistoryScreen} />
      <Tab name="More" getComponent={() => MoreScreen} />
    </Navigator>
  );
}
