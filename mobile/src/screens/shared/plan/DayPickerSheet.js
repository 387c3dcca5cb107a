import { useState } from "react";
import Button from "../../../components/controls/Button";
import { useClose } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import WeekStrip from "./WeekStrip";

/** Closes with a day, other than one that `isTaken`, or, if it `offersToTry`, with null for that. */
export default function DayPickerSheet({ title, subtitle, isTaken, offersToTry }) {
  const close = useClose();
  const [week, setWeek] = useState(0);
  return (
    <Sheet title={title} subtitle={subtitle}>
      <WeekStrip week={week} weekCount={2} isTaken={isTaken} onWeek={setWeek} onDay={close} />
      {offersToTry && <Button look="plain" label="To try" onPress={() => close(null)} />}
    </Sheet>
  );
}
