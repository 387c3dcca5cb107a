import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { toggled } from "../../domain/collections";
import { capitalize } from "../../domain/wording";
import { dietChanged, selectDiet } from "../../store/settings";
import AvoidSheet from "./AvoidSheet";

export default function AvoidChoices() {
  const dispatch = useDispatch();
  const present = usePresent();
  const { avoid } = useSelector(selectDiet);
  return (
    <Wrap>
      {avoid.map((name) => (
        <Chip
          key={name}
          label={capitalize(name)}
          spokenLabel={`Stop avoiding ${name}`}
          endGlyph={X}
          isOn
          onPress={() => dispatch(dietChanged({ avoid: toggled(avoid, name) }))}
        />
      ))}
      <Chip label="Avoid an ingredient" glyph={Plus} onPress={() => present(AvoidSheet)} />
    </Wrap>
  );
}
