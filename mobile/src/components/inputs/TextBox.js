import { withCommas } from "@arrowroot/recipe-rules/wording";
import { TextInput } from "react-native";
import { lengthOf, lengthProblem } from "../../domain/records/textLimits";
import { themedStyles, usePalette } from "../../theme/appearance";
import { SPACE } from "../../theme/metrics";
import { enlarged } from "../../theme/textScale";
import { TYPE } from "../../theme/typography";
import InputFrame from "./InputFrame";
import { inputFrame, inputText } from "./inputStyles";

/** A labeled field. Past its `limit` it says so and keeps every character, so no paste is cut. */
export default function TextBox({ as: Input = TextInput, label, limit, problem, fills, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const shownProblem = lengthProblem(props.value, limit) ?? problem;
  return (
    <InputFrame
      label={label}
      counter={`${withCommas(lengthOf(props.value))} / ${withCommas(limit)}`}
      problem={shownProblem}
      style={fills && styles.fills}
    >
      <Input
        aria-label={label}
        aria-invalid={Boolean(shownProblem)}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={palette.scheme}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          fills && styles.fills,
          shownProblem && styles.refused,
        ]}
        {...props}
      />
    </InputFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { ...inputFrame(palette), ...inputText(palette) },
  multiline: {
    height: 96,
    paddingTop: SPACE.snug,
    paddingBottom: SPACE.snug,
    lineHeight: enlarged(TYPE.body).lineHeight,
    textAlignVertical: "top",
  },
  fills: { flex: 1 },
  refused: { borderColor: palette.danger },
}));
