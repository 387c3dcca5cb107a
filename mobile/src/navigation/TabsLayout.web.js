import { StyleSheet } from "react-native";
import View from "../components/primitives/View";
import { FILL_PARENT } from "../theme/metrics";
import FloatingTabs from "./FloatingTabs";

/**
 * The navigator's own view switches each tab's `pointerEvents`, for which a browser restyles every
 * element of both tabs. This only brings one to the front.
 */
export default function TabsLayout({ state, descriptors, navigation }) {
  return (
    <View style={styles.tabs}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={index === state.index ? styles.front : styles.back}
        >
          {descriptors[key].render()}
        </View>
      ))}
      <FloatingTabs state={state} navigation={navigation} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  front: FILL_PARENT,
  back: { ...FILL_PARENT, zIndex: -1 },
});
