import { KEEPING_MEANINGS } from "@arrowroot/recipe-rules/dish/claimWords";
import Backpack from "@lucide/icons/icons/backpack";
import Refrigerator from "@lucide/icons/icons/refrigerator";
import Snowflake from "@lucide/icons/icons/snowflake";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";

export default function Keeping({ recipe: { keeping, freezable, portable } }) {
  if (!keeping && !freezable && !portable) return null;
  return (
    <Card>
      {keeping && <MenuRow icon={Refrigerator} label="Keeping" detail={keeping} />}
      {freezable && (
        <MenuRow icon={Snowflake} label="Freezable" detail={KEEPING_MEANINGS.Freezable} />
      )}
      {portable && <MenuRow icon={Backpack} label="Portable" detail={KEEPING_MEANINGS.Portable} />}
    </Card>
  );
}
