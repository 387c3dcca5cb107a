import { useKeepAwake } from "expo-keep-awake";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import List from "lucide-react-native/icons/list";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "../../components/controls/Button";
import RoundButton from "../../components/controls/RoundButton";
import ActionBar from "../../components/layout/ActionBar";
import Page from "../../components/layout/Page";
import TopBar from "../../components/layout/TopBar";
import { usePresent } from "../../components/overlays/overlayContext";
import ProgressBar from "../../components/ProgressBar";
import { column, SPACE } from "../../theme/metrics";
import { useMarkCooked } from "../shared/records/useMarkCooked";
import { useGoTo } from "../shared/routing/useGoTo";
import AllIngredientsSheet from "./AllIngredientsSheet";
import CookingStep from "./CookingStep";

// A browser may refuse to stay awake, and then has nothing to release.
const KEEP_AWAKE = { suppressDeactivateWarnings: true };

export default function CookingSteps({ recipe, choice, units }) {
  useKeepAwake(undefined, KEEP_AWAKE);
  const goTo = useGoTo();
  const present = usePresent();
  const markCooked = useMarkCooked();
  const [reached, setReached] = useState(0);
  const lastIndex = recipe.steps.length - 1;
  const index = Math.min(reached, lastIndex);
  const dish = { recipe, choice, units };

  async function finish() {
    if (await markCooked(recipe.id, choice)) goTo.back();
  }

  const forward =
    index === lastIndex
      ? { label: "Mark Cooked", icon: CircleCheck, onPress: finish }
      : {
          label: "Next step",
          icon: ArrowRight,
          repeatable: true,
          onPress: () => setReached(index + 1),
        };

  return (
    <Page>
      <TopBar title={recipe.title} onBack={goTo.back}>
        <RoundButton
          label="All ingredients"
          icon={List}
          onPress={() => present(AllIngredientsSheet, dish)}
        />
      </TopBar>
      <View style={styles.progress}>
        <ProgressBar label="Steps" done={index + 1} total={lastIndex + 1} />
      </View>
      <View aria-live="polite" style={styles.fill}>
        <ScrollView key={index} tabIndex={0} contentContainerStyle={styles.step}>
          <CookingStep {...dish} index={index} />
        </ScrollView>
      </View>
      <ActionBar>
        <View style={styles.pair}>
          <Button
            large
            look="soft"
            label="Previous"
            icon={ArrowLeft}
            repeatable
            disabled={index === 0}
            onPress={() => setReached(index - 1)}
            style={styles.back}
          />
          <Button large {...forward} style={styles.forward} />
        </View>
      </ActionBar>
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: column(),
  fill: { flex: 1 },
  step: { ...column(), gap: SPACE.lg, paddingVertical: SPACE.lg },
  pair: { flexDirection: "row", gap: SPACE.sm },
  back: { flex: 2 },
  forward: { flex: 3 },
});
