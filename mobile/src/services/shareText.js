import { Share } from "react-native";

/** Offers plain text to the system share sheet. */
export const shareText = ({ text }) => Share.share({ message: text });
