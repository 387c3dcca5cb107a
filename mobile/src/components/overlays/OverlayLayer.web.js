import { Modal } from "react-native";
import { useIsCovered } from "./overlayContext";

/**
 * Modal keeps the focus inside, answers Escape, and hands the focus back when it goes. Under another
 * it loses its role but still claims to be modal, so screen readers are kept from it.
 */
export default function OverlayLayer({ label, onDismiss, children }) {
  const isCovered = useIsCovered();
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
