import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSelector } from "react-redux";
import BrowseScreen from "../screens/browse/BrowseScreen";
import DownloadScreen from "../screens/start/DownloadScreen";
import { selectCatalog } from "../store/catalog/catalog";
import FloatingTabs from "./FloatingTabs";
import LaterScreen from "./LaterScreen";
import TabScene from "./TabScene";
import TabsLayout from "./TabsLayout";

const { Navigator, Screen: Tab } = createBottomTabNavigator();

const TABS = ["Browse", "Queue", "Shopping", "History", "More"];

function BrowseTab() {
  return useSelector(selectCatalog).isMissing ? <DownloadScreen /> : <BrowseScreen />;
}

const renderTabs = (props) => <FloatingTabs {...props} />;
const layout = (props) => <TabsLayout {...props} />;

const screenLayout = ({ route, children }) => (
  <TabScene name={route.name} place={TABS.indexOf(route.name)}>
    {children}
  </TabScene>
);

export default function MainTabs() {
  return (
    <Navigator
      tabBar={renderTabs}
      backBehavior="history"
      layout={layout}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      {TABS.map((name) => (
        <Tab key={name} name={name} component={name === "Browse" ? BrowseTab : LaterScreen} />
      ))}
    </Navigator>
  );
}
