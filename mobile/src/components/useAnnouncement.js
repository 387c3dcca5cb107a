import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads a message out when it appears. On a phone the alert role alone does not. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
