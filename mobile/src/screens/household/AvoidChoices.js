import { capitalize } from "@arrowroot/recipe-rules/wording";
import Plus from "@lucide/icons/icons/plus";
import X from "@lucide/icons/icons/x";
import Chip from "../../components/controls/Chip";
import Labeled from "../../components/layout/Labeled";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { withAvoidToggled } from "../../domain/household/diet";
import DraftAvoidSheet from "./DraftAvoidSheet";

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
