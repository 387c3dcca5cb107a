import Calendar from "@lucide/icons/icons/calendar";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { dateOf, dayOf, fullDateText } from "../../domain/calendar";
import { themedStyles, usePalette } from "../../theme/appearance";
import { row, SPACE } from "../../theme/metrics";
import Touchable from "../controls/Touchable";
import Icon from "../Icon";
import View from "../primitives/View";
import Text from "../Text";
import { inputFrame } from "./inputStyles";

/** The system's date picker. It lets any day be chosen; saving explains a refusal. */
export default function DateInput({ label, day, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  const picker = {
    mode: "date",
    value: dateOf(day),
    onValueChange: (_, date) => onChange(dayOf(date)),
  };

  if (Platform.OS === "android") {
    return (
      <Touchable
        label={`${label}: ${fullDateText(day)}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
        style={styles.frame}
      >
        <Icon icon={Calendar} tone="quiet" />
        <Text>{fullDateText(day)}</Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.frame}>
      <Icon icon={Calendar} tone="quiet" />
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={palette.accent}
        themeVariant={palette.scheme}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { ...inputFrame(palette), ...row(SPACE.sm) },
}));
