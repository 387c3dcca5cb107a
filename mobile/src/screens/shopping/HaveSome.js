import { boughtText, purchaseOf } from "@arrowroot/recipe-rules/shopping/purchase";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import Stepper from "../../components/controls/Stepper";
import Card from "../../components/layout/Card";
import { useClose } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { homeScaleOf, itemsLeft, sharesCovered } from "../../domain/shopping/partlyAtHome";
import { selectUnits } from "../../store/settings";
import { checkShares } from "../../store/shopping/listActions";
import { row, SPACE } from "../../theme/metrics";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

/** Takes what is at home off a row, starting with the first of its `items`. */
export default function HaveSome({ items }) {
  const close = useClose();
  const saveWithToast = useSaveWithToast();
  const units = useSelector(selectUnits);
  const [had, setHad] = useState(0);
  const scale = homeScaleOf(items, units);
  if (!scale) return null;
  const shares = sharesCovered(items, had, scale, units);
  const rest = purchaseOf(itemsLeft(items, shares), units).inline;

  function save() {
    close();
    saveWithToast(checkShares(shares), rest ? `${rest} left to buy` : "None left to buy");
  }

  return (
    <Card padded>
      <View style={styles.question}>
        <Text type="cardTitle" style={styles.words}>
          Some at home?
        </Text>
        <Stepper
          value={had > 0 ? boughtText({ qty: had, unit: scale.unit }) : null}
          placeholder="0"
          less={{
            label: "Less at home",
            disabled: had === 0,
            onPress: () => setHad(had - scale.step),
          }}
          more={{ label: "More at home", disabled: !rest, onPress: () => setHad(had + scale.step) }}
        />
      </View>
      <Button
        label={rest ? `Buy ${rest}` : "I have enough"}
        look={had > 0 ? "main" : "plain"}
        disabled={had === 0}
        onPress={save}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { ...row(SPACE.xs), flexWrap: "wrap" },
  words: { flexGrow: 1 },
});
