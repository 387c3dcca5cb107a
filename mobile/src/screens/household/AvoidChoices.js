import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import Chip from "../../components/controls/Chip";
import Labeled from "../../components/layout/Labeled";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { withAvoidToggled } from "../../domain/household/diet";
import { capitalize } from "../../domain/wording";
import AvoidSheet from "../shared/household/AvoidSheet";

// A sheet keeps the props that it was presented with, so this one follows its own taps.
function DraftAvoidSheet({ initialDiet, onChange }) {
  const [diet, setDiet] = useState(initialDiet);
  function change(changed) {
    setDiet(changed);
    onChange(changed);
  }
  return <AvoidSheet diet={diet} onChange={change} />;
}

export default function AvoidChoices({ diet, onChange }) {
  const present = usePresent();
  return (
    <Labeled label="Ingredients to avoid">
      <Wrap>
        {diet.avoid.map((avoided) => (
          <Chip
            key={avoided.id}
            label={capitalize(avoided.name)}
            spokenLabel={`Stop avoiding ${avoided.name}`}
            endIcon={X}
            isOn
            onPress={() => onChange(withAvoidToggled(diet, avoided))}
          />
        ))}
        <Chip
          label="Avoid an ingredient"
          icon={Plus}
          onPress={() => present(DraftAvoidSheet, { initialDiet: diet, onChange })}
        />
      </Wrap>
    </Labeled>
  );
}
