import { courseAndSeasonText, prepAndCookText } from "@arrowroot/recipe-rules/dish/recipeView";
import { durationText } from "@arrowroot/recipe-rules/wording";
import Clock from "@lucide/icons/icons/clock";
import { StyleSheet } from "react-native";
import TextButton from "../../components/controls/TextButton";
import Icon from "../../components/Icon";
import Wrap from "../../components/layout/Wrap";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { row, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";

export default function RecipeHeading({ summary }) {
  const goTo = useGoTo();
  const stages = prepAndCookText(summary);
  return (
    <View style={styles.heading}>
      <Text type="eyebrow" tone="secondary">
        {courseAndSeasonText(summary)}
      </Text>
      <Text type="recipeTitle" heading={1}>
        {summary.title}
      </Text>
      <Wrap style={styles.facts}>
        <TextButton
          type="smallBold"
          label={summary.authorName}
          spokenLabel={`by ${summary.authorName}`}
          onPress={() => goTo.screen("Author", { id: summary.authorId })}
          style={styles.credit}
        />
        <View style={styles.time}>
          <Icon icon={Clock} size={13} />
          <Text type="small" tone="quiet">
            <Text type="smallBold">{durationText(summary.totalMin)}</Text>
            {stages && ` (${stages})`}
          </Text>
        </View>
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  // The credit's touch target reaches over the lines above and below it.
  heading: { zIndex: 1 },
  credit: { marginVertical: -13, zIndex: 1 },
  facts: { marginTop: 2 },
  time: { ...row(SPACE.xs), maxWidth: "100%" },
});
