import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import TapShield from "./src/components/controls/TapShield";
import ChosenPalette from "./src/shell/ChosenPalette";
import Shell from "./src/shell/Shell";

export default function App({ store }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ChosenPalette>
          <Shell />
          <TapShield />
        </ChosenPalette>
      </SafeAreaProvider>
    </Provider>
  );
}
