import Check from "@lucide/icons/icons/check";
import MenuRow from "../controls/MenuRow";
import Card from "../layout/Card";
import { useClose } from "./overlayContext";
import Sheet from "./Sheet";

/** Closes with the item that was tapped. Items with `isChosen` true or false are one choice. */
export default function MenuSheet({ title, subtitle, items, children }) {
  const close = useClose();
  return (
    <Sheet title={title} subtitle={subtitle}>
      {children}
      <Card>
        {items.map((item) => (
          <MenuRow
            key={item.label}
            role={item.isChosen === undefined ? "button" : "radio"}
            icon={item.icon}
            label={item.label}
            detail={item.detail}
            isDestructive={item.tone === "danger"}
            checked={item.isChosen}
            endIcon={item.isChosen ? Check : null}
            onPress={() => close(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
