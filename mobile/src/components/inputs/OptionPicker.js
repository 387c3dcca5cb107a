import ChevronDown from "@lucide/icons/icons/chevron-down";
import { Picker } from "@react-native-picker/picker";
import { Platform } from "react-native";
import { themedStyles, usePalette } from "../../theme/appearance";
import { RADIUS } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";
import InputFrame from "./InputFrame";
import { inputFrame, inputText } from "./inputStyles";

const NAME_PROP = Platform.OS === "web" ? "aria-label" : "accessibilityLabel";

/** The system's picker: a wheel on iOS, a dialog on Android, a drop-down list in a browser. */
export default function OptionPicker({ label, options, value, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <InputFrame label={label}>
      <View style={styles.frame}>
        <Picker
          {...{ [NAME_PROP]: label }}
          prompt={label}
          selectedValue={value}
          onValueChange={(option) => onChange(option)}
          dropdownIconColor={palette.quiet}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
        {Platform.OS === "web" && (
          <View style={styles.arrow}>
            <Icon icon={ChevronDown} tone="quiet" />
          </View>
        )}
      </View>
    </InputFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { ...inputFrame(palette), paddingHorizontal: 0, justifyContent: "center" },
  picker: Platform.select({
    web: {
      ...inputFrame(palette),
      ...inputText(palette),
      appearance: "none",
      borderWidth: 0,
      borderRadius: RADIUS.control - 1,
    },
    default: { color: palette.text },
  }),
  wheel: { ...inputText(palette), height: 104 },
  arrow: { position: "absolute", right: 14, pointerEvents: "none" },
}));
