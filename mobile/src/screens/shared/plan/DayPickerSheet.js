import { useState } from "react";
import Button from "../../../components/controls/Button";
import Card from "../../../components/layout/Card";
import { useClose } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import WeekStrip from "./WeekStrip";

/** Closes with a day that is not among `takenDays` or, if it `offersToTry`, with null for that. */
export default function DayPickerSheet({ title, subtitle, takenDays, offersToTry }) {
  const close = useClose();
  const [week, setWeek] = useState(0);
  return (
    <Sheet title={title} subtitle={subtitle}>
      <Card>
        <WeekStrip week={week} weekCount={2} takenDays={takenDays} onWeek={setWeek} onDay={close} />
      </Card>
      {offersToTry && <Button look="plain" label="To try" onPress={() => close(null)} />}
    </Sheet>
  );
}
