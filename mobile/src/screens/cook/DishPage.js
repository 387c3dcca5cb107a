import { ScrollView, StyleSheet } from "react-native";
import Page from "../../components/layout/Page";
import ScreenFooter from "../../components/layout/ScreenFooter";
import View from "../../components/primitives/View";
import { GET_READY } from "../../domain/cooking/dishes";
import { column, SPACE } from "../../theme/metrics";
import RunningTimers from "../shared/cooking/RunningTimers";
import CookingStep from "./CookingStep";
import DishHeader from "./DishHeader";
import DishWarnings from "./DishWarnings";
import GetReady from "./GetReady";
import StepButtons from "./StepButtons";

export default function DishPage({ dish, onFinish }) {
  return (
    <Page>
      <DishHeader dish={dish} onFinish={onFinish} />
      <View aria-live="polite" style={styles.fill}>
        <ScrollView
          key={`${dish.recipeId} ${dish.step}`}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <DishWarnings dish={dish} />
          {dish.step === GET_READY ? <GetReady dish={dish} /> : <CookingStep dish={dish} />}
        </ScrollView>
      </View>
      <ScreenFooter>
        <View style={styles.timers}>
          <RunningTimers style={styles.gap} />
        </View>
        <StepButtons dish={dish} onFinish={onFinish} />
      </ScreenFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column(), gap: SPACE.md, paddingBottom: SPACE.lg },
  timers: column(),
  gap: { marginVertical: SPACE.sm },
});
