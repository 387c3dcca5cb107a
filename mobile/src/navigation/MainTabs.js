import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSelector } from "react-redux";
import BrowseScreen from "../screens/browse/BrowseScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import MoreScreen from "../screens/more/MoreScreen";
import QueueScreen from "../screens/queue/QueueScreen";
import ShoppingScreen from "../screens/shopping/ShoppingScreen";
import DownloadScreen from "../screens/start/DownloadScreen";
import { selectCatalog } from "../store/catalog";
import FloatingTabs from "./FloatingTabs";
import TabScene from "./TabScene";

const { Navigator, Screen: Tab } = createBottomTabNavigator();

function BrowseTab() {
  return useSelector(selectCatalog).isMissing ? <DownloadScreen /> : <BrowseScreen />;
}

const TABS = {
  Browse: () => <BrowseTab />,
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
