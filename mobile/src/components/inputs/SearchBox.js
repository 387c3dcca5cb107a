import Search from "@lucide/icons/icons/search";
import X from "@lucide/icons/icons/x";
import { TextInput } from "react-native";
import { themedStyles, usePalette } from "../../theme/appearance";
import { SPACE, TOUCH_TARGET } from "../../theme/metrics";
import RoundButton from "../controls/RoundButton";
import Icon from "../Icon";
import View from "../primitives/View";
import { inputFrame, inputText } from "./inputStyles";

export default function SearchBox({
  as: Input = TextInput,
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
  style,
}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, style]}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={palette.scheme}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== "" && styles.besideClear]}
      />
      <View style={styles.lens}>
        <Icon icon={Search} tone="quiet" />
      </View>
      {value !== "" && (
        <View style={styles.clear}>
          <RoundButton label="Clear search" icon={X} look="bare" onPress={() => onChangeText("")} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { justifyContent: "center" },
  input: {
    ...inputFrame(palette),
    ...inputText(palette),
    paddingLeft: 42,
    paddingRight: SPACE.sm,
    borderColor: palette.edge,
  },
  besideClear: { paddingRight: TOUCH_TARGET },
  lens: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
}));
