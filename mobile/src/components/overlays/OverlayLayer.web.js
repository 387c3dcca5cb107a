import { Modal } from "react-native";

/** Modal keeps the focus inside, answers Escape, and hands the focus back when it goes. */
export default function OverlayLayer({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
