import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useSelector } from "react-redux";
import Chip from "../../../components/controls/Chip";
import Wrap from "../../../components/layout/Wrap";
import { usePresent } from "../../../components/overlays/overlayContext";
import { capitalize } from "../../../domain/wording";
import { selectEveryone } from "../../../store/household";
import AvoidSheet from "./AvoidSheet";
import { useDietRemoval } from "./useDietRemoval";

export default function AvoidChoices() {
  const removeFromDiet = useDietRemoval();
  const present = usePresent();
  const { avoid } = useSelector(selectEveryone);
  return (
    <Wrap>
      {avoid.map(({ id, name }) => (
        <Chip
          key={id}
          label={capitalize(name)}
          spokenLabel={`Stop avoiding ${name}`}
          endIcon={X}
          isOn
          onPress={() =>
            removeFromDiet({
              label: `No ${name}`,
              change: { avoid: avoid.filter((each) => each.id !== id) },
            })
          }
        />
      ))}
      <Chip label="Avoid an ingredient" icon={Plus} onPress={() => present(AvoidSheet)} />
    </Wrap>
  );
}
