import { Linking } from "react-native";

/** Opens a web or mailto link, and says whether it could. canOpenURL is unreliable for mail. */
export const openLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
