import { useSelector } from "react-redux";
import { looseningText } from "../../domain/household/people";
import { changeDiet } from "../../store/household/dietActions";
import { selectEveryone } from "../../store/household/household";
import AvoidSheet from "../shared/household/AvoidSheet";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

/** Each tap is stored at once, so one that takes a restriction away says so, with Undo. */
export default function EveryoneAvoidsSheet() {
  const saveWithToast = useSaveWithToast();
  const everyone = useSelector(selectEveryone);
  const change = (diet) => saveWithToast(changeDiet(everyone, diet), looseningText(everyone, diet));
  return <AvoidSheet diet={everyone} onChange={change} />;
}
