import Segments from "../../../components/controls/Segments";
import InputFrame from "../../../components/inputs/InputFrame";
import { countOf } from "../../../domain/wording";

export default function ServingSegments({ sizes, style, ...props }) {
  const options = sizes.map((size) => [size, size, countOf(size, "serving")]);
  return (
    <InputFrame label="Servings" style={style}>
      <Segments label="Servings" options={options} {...props} />
    </InputFrame>
  );
}
