import Button from "../../components/controls/Button";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";

/** Closes with all of the `meals`, or with only the `planned` ones. */
export default function AddAllSheet({ meals, planned }) {
  const close = useClose();
  return (
    <Sheet title="What are you shopping for?">
      <Button
        look="plain"
        label={`Everything queued (${meals.length})`}
        onPress={() => close(meals)}
      />
      <Button label={`Only planned meals (${planned.length})`} onPress={() => close(planned)} />
    </Sheet>
  );
}
