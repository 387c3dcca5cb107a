import ChevronRight from "@lucide/icons/icons/chevron-right";
import MenuRow from "../../../components/controls/MenuRow";
import { useGoTo } from "./useGoTo";

/** A row that opens another screen. */
export default function ScreenRow({ screen, params, ...props }) {
  const goTo = useGoTo();
  return <MenuRow endIcon={ChevronRight} onPress={() => goTo.screen(screen, params)} {...props} />;
}
