import { createPortal } from "react-dom";
import { StyleSheet } from "react-native";
import { FILL_PARENT } from "../../theme/metrics";
import View from "../primitives/View";

const MODAL_Z_INDEX = 9999;

/** Draws its children in front of sheets and dialogs, which a browser keeps outside the app's root. */
export default function Frontmost({ children }) {
  return createPortal(<View style={styles.layer}>{children}</View>, document.body);
}

const styles = StyleSheet.create({
  layer: {
    ...FILL_PARENT,
    zIndex: MODAL_Z_INDEX + 1,
    overflow: "hidden",
    pointerEvents: "box-none",
    // Or a double tap would zoom the page.
    touchAction: "manipulation",
  },
});
