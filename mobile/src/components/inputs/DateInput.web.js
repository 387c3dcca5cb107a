import { usePalette } from "../../theme/appearance";
import { inputFrame, inputText } from "./inputStyles";

export default function DateInput({ label, day, onChange }) {
  const palette = usePalette();
  const { paddingHorizontal, ...frame } = inputFrame(palette);
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...frame,
        ...inputText(palette),
        paddingInline: paddingHorizontal,
        borderStyle: "solid",
        boxSizing: "border-box",
        colorScheme: palette.scheme,
      }}
    />
  );
}
