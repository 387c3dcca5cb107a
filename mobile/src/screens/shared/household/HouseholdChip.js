import ChevronDown from "@lucide/icons/icons/chevron-down";
import ShieldCheck from "@lucide/icons/icons/shield-check";
import ShieldAlert from "@lucide/icons/icons/shield-exclamation-point";
import { useSelector } from "react-redux";
import Chip from "../../../components/controls/Chip";
import { usePresent } from "../../../components/overlays/overlayContext";
import { eatingLabel } from "../../../domain/household/people";
import { selectHouseholdDiets, selectPeopleNotEating } from "../../../store/household/household";
import { useGoTo } from "../routing/useGoTo";
import WhoIsEatingSheet from "./WhoIsEatingSheet";

/** Says whose diets Browse keeps to. There is none until somebody has a diet. */
export default function HouseholdChip() {
  const goTo = useGoTo();
  const present = usePresent();
  const hasDiets = useSelector((state) => selectHouseholdDiets(state).length > 0);
  const notEating = useSelector(selectPeopleNotEating);
  if (!hasDiets) return null;

  const label = eatingLabel(notEating);
  const isForAll = notEating.length === 0;
  return (
    <Chip
      label={label}
      spokenLabel={`Household: ${label}`}
      icon={isForAll ? ShieldCheck : ShieldAlert}
      endIcon={ChevronDown}
      tint={isForAll ? "accent" : "warning"}
      onPress={() => present(WhoIsEatingSheet, { onOpenHousehold: () => goTo.screen("Household") })}
    />
  );
}
