import Sheet from "../../components/overlays/Sheet";
import AisleOrder from "../shared/shopping/AisleOrder";

export default function AisleOrderSheet() {
  return (
    <Sheet title="Aisle order" subtitle="Put them as you walk your shop.">
      <AisleOrder />
    </Sheet>
  );
}
