import { toggled } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import Share from "@lucide/icons/icons/share";
import { useState } from "react";
import Button from "../../components/controls/Button";
import CheckRow from "../../components/controls/CheckRow";
import TextButton from "../../components/controls/TextButton";
import Card from "../../components/layout/Card";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import { iconOfGroup } from "../shared/shopping/aisleIcons";

/** Closes with those of the `groups` that are to be sent. */
export default function ShareSheet({ groups }) {
  const close = useClose();
  const [ticked, setTicked] = useState(groups.filter(({ isPantry }) => !isPantry));
  const count = ticked.flatMap(({ rows }) => rows).length;
  return (
    <Sheet
      title="Share what's left"
      subtitle="Choose the aisles to send."
      action={
        <TextButton
          label={count > 0 ? "None" : "All"}
          spokenLabel={count > 0 ? "Choose none" : "Choose all"}
          onPress={() => setTicked(count > 0 ? [] : groups)}
        />
      }
      footer={
        <Button
          icon={Share}
          label={`Share ${countOf(count, "item")}`}
          disabled={count === 0}
          onPress={() => close(groups.filter((group) => ticked.includes(group)))}
        />
      }
    >
      <Card>
        {groups.map((group) => (
          <CheckRow
            key={group.key}
            icon={iconOfGroup(group)}
            label={group.title}
            detail={countOf(group.rows.length, "item")}
            checked={ticked.includes(group)}
            onPress={() => setTicked(toggled(ticked, group))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
