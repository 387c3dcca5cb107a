import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import MenuRow from "../../../components/controls/MenuRow";
import { useClose } from "../../../components/overlays/overlayContext";
import SearchSheet from "../../../components/overlays/SearchSheet";
import { findAvoidChoices } from "../../../domain/household/avoidChoices";
import { isAvoiding, withAvoidToggled } from "../../../domain/household/diet";
import { capitalize, listOf } from "../../../domain/wording";
import { selectCatalog } from "../../../store/catalog";
import { changeDiet, selectEveryone } from "../../../store/household";

const MOST_NAMED = 4;

function coverText({ name, covers }) {
  const others = covers.filter((food) => food.toLowerCase() !== name);
  const unnamed = others.length - MOST_NAMED;
  const named = unnamed > 1 ? [...others.slice(0, MOST_NAMED), `${unnamed} more`] : others;
  return others.length > 0 ? `Covers ${listOf(named)}` : null;
}

export default function AvoidSheet() {
  const dispatch = useDispatch();
  const close = useClose();
  const { foods } = useSelector(selectCatalog);
  const diet = useSelector(selectEveryone);
  return (
    <SearchSheet
      title="Ingredients to avoid"
      subtitle="Browse and suggestions leave these out."
      searchLabel="Search all ingredients"
      find={(query) => findAvoidChoices(foods, query)}
      footer={<Button label="Done" onPress={close} />}
      renderMatch={(choice) => (
        <MenuRow
          key={choice.name}
          role="checkbox"
          label={capitalize(choice.name)}
          detail={coverText(choice)}
          checked={isAvoiding(diet, choice)}
          endIcon={isAvoiding(diet, choice) ? CircleCheck : Circle}
          onPress={() => dispatch(changeDiet(null, withAvoidToggled(diet, choice)))}
        />
      )}
    />
  );
}
