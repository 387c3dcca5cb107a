import { useEffect, useState } from "react";
import { Modal } from "react-native";

// One for each open layer, the top one last.
const coverSetters = [];

function useIsCovered() {
  const [isCovered, setCovered] = useState(false);
  useEffect(() => {
    coverSetters.at(-1)?.(true);
    coverSetters.push(setCovered);
    return () => {
      coverSetters.splice(coverSetters.indexOf(setCovered), 1);
      coverSetters.at(-1)?.(false);
    };
  }, []);
  return isCovered;
}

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
