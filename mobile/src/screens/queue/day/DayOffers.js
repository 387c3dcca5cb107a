import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import TextButton from "../../../components/controls/TextButton";
import Card from "../../../components/layout/Card";
import Labeled from "../../../components/layout/Labeled";
import Text from "../../../components/Text";
import { dayOffers, leftoverOffers, searchOffers } from "../../../domain/plan/dayOffers";
import { selectCookings, selectPlanner } from "../../../store/plan/planSelectors";
import { RADIUS } from "../../../theme/metrics";
import OfferLine from "./OfferLine";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;
const NO_MATCH = "Nothing matches. Try fewer letters.";
const NO_LEFTOVERS = "Nothing is planned or cooked in the days before this one.";

function Section({ title, offers, shownAtFirst = SHOWN_AT_FIRST, ...props }) {
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <Labeled label={title}>
      <Card>
        {offers.slice(0, shown).map((offer) => (
          <OfferLine key={offer.summary.id} offer={offer} {...props} />
        ))}
        {offers.length > shown && (
          <TextButton
            type="chip"
            label="Show more"
            spokenLabel={`Show more: ${title}`}
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
            style={styles.more}
          />
        )}
      </Card>
    </Labeled>
  );
}

/** What could go on `day`: recipes, or leftovers. `onPlan` is handed `{dish}` or `{cooking}`. */
export default function DayOffers({ query, showsLeftovers, ...props }) {
  const planner = useSelector(selectPlanner);
  const cookings = useSelector(selectCookings);
  if (query === "" && !showsLeftovers) {
    return dayOffers(planner, props.day).map((section) => (
      <Section key={section.title} {...section} {...props} />
    ));
  }
  const [title, offers, whenEmpty] = query
    ? ["Recipes", searchOffers(planner, query), NO_MATCH]
    : ["Leftovers", leftoverOffers(planner, props.day, cookings), NO_LEFTOVERS];
  return offers.length > 0 ? (
    <Section title={title} offers={offers} shownAtFirst={SHOWN_PER_TAP} {...props} />
  ) : (
    <Text type="detail" tone="quiet" centered>
      {whenEmpty}
    </Text>
  );
}

const styles = StyleSheet.create({
  more: { justifyContent: "center", borderRadius: RADIUS.card },
});
