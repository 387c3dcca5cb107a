import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BrowseScreen from "../screens/browse/BrowseScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import MoreScreen from "../screens/more/MoreScreen";
import QueueScreen from "../screens/queue/QueueScreen";
import ShoppingScreen from "../screens/shopping/ShoppingScreen";
import FloatingTabs from "./FloatingTabs";
import TabScene from "./TabScene";

const { Navigator, Screen: Tab } = createBottomTabNavigator();

const TABS = {
  Browse: () => <BrowseScreen />,
  Queue: () => <QueueScreen />,
  Shopping: () => <ShoppingScreen />,
  History: () => <HistoryScreen />,
  More: () => <MoreScreen />,
};

const renderTabs = (props) => <FloatingTabs {...props} />;

export default function MainTabs() {
  return (
    <Navigator
      tabBar={renderTabs}
      backBehavior="history"
      screenOptions={{ headerShown: false, lazy: false }}
    >
      {Object.entries(TABS).map(([name, renderScreen], place) => (
        <Tab key={name} name={name}>
          {() => <TabScene place={place}>{renderScreen}</TabScene>}
        </Tab>
      ))}
    </Navigator>
  );
}
