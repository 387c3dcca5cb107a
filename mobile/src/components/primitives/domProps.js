import { StyleSheet } from "react-native";

/**
 * React Native's props, for a bare element of a `kind` that public/index.html gives its defaults.
 * react-native-web's own components cost several times as much, in features that few of ours use.
 */
export function domProps(
  kind,
  { style, testID, accessible, collapsable, importantForAccessibility, ...attributes },
) {
  const [classes, inlineStyle] = StyleSheet([style]);
  attributes.className = `${kind} ${classes}`;
  attributes.style = inlineStyle;
  attributes["data-testid"] = testID;
  return attributes;
}
