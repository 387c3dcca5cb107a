// In a browser the stack would take a covered screen out of the layout, which loses a list its
// place, and the tabs would leave theirs within reach of the Tab key. Here a covered screen keeps
// its layout but is neither drawn nor focusable.
import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { themedStyles } from "../theme/appearance";

export const STACK_PRESENTATION = "transparentModal";

function Scene({ children }) {
  const styles = useStyles();
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }) => <Scene>{children}</Scene>;

const useStyles = themedStyles((palette) => ({
  scene: { flex: 1, contain: "strict", backgroundColor: palette.page },
  covered: { contentVisibility: "hidden" },
}));
