import { countOf } from "@arrowroot/recipe-rules/wording";
import Pencil from "@lucide/icons/icons/pencil";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import CheckRow from "../../../components/controls/CheckRow";
import TextButton from "../../../components/controls/TextButton";
import Card from "../../../components/layout/Card";
import { useClose } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import { hasRestrictions } from "../../../domain/household/diet";
import { selectFoundRecipes } from "../../../store/finding/browse";
import {
  eatingToggled,
  selectHousehold,
  selectPeopleNotEating,
} from "../../../store/household/household";
import DietRow from "./DietRow";

export default function WhoIsEatingSheet({ onOpenHousehold }) {
  const dispatch = useDispatch();
  const close = useClose();
  const { everyone, people } = useSelector(selectHousehold);
  const notEating = useSelector(selectPeopleNotEating);
  const found = useSelector((state) => selectFoundRecipes(state).length);
  return (
    <Sheet
      title="Who is eating?"
      subtitle={
        people.length > 0
          ? "For Browse only. Plans and warnings always cover everyone."
          : "Add people to give each a diet of their own."
      }
      footer={<Button label={`Show ${countOf(found, "recipe")}`} onPress={close} />}
    >
      <Card>
        {hasRestrictions(everyone) && <DietRow diet={everyone} />}
        {people.map((person) => (
          <DietRow
            key={person.id}
            as={CheckRow}
            diet={person}
            checked={!notEating.includes(person)}
            onPress={() => dispatch(eatingToggled(person.id))}
          />
        ))}
      </Card>
      <TextButton label="Edit household" icon={Pencil} onPress={onOpenHousehold} />
    </Sheet>
  );
}
