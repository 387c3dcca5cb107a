// A browser makes room for the keyboard itself, and the sheet's own input throws there on blur.
export { TextInput as default } from "react-native";
