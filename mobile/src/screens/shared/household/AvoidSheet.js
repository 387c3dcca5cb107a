import { capitalize } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import CheckRow from "../../../components/controls/CheckRow";
import { useClose } from "../../../components/overlays/overlayContext";
import SearchSheet from "../../../components/overlays/SearchSheet";
import {
  alreadyCoveredText,
  coverText,
  findAvoidChoices,
} from "../../../domain/household/avoidChoices";
import { isAvoiding, withAvoidToggled } from "../../../domain/household/diet";
import { selectCatalog } from "../../../store/catalog/catalog";

/** Picks the foods that a diet avoids. */
export default function AvoidSheet({ diet, onChange }) {
  const close = useClose();
  const catalog = useSelector(selectCatalog);
  return (
    <SearchSheet
      title="Ingredients to avoid"
      subtitle="No recipe has grains, gluten, soy or peanuts."
      searchLabel="Search all ingredients"
      find={(query) => findAvoidChoices(catalog, query)}
      footer={<Button label="Done" onPress={close} />}
      renderMatch={(choice) => (
        <CheckRow
          key={choice.key}
          label={capitalize(choice.name)}
          detail={alreadyCoveredText(choice, diet) ?? coverText(choice)}
          checked={isAvoiding(diet, choice)}
          onPress={() => onChange(withAvoidToggled(diet, choice))}
        />
      )}
    />
  );
}
