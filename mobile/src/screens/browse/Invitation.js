import Users from "@lucide/icons/icons/users";
import X from "@lucide/icons/icons/x";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { dismissInvitation, selectShowsInvitation } from "../../store/household/household";
import { themedStyles } from "../../theme/appearance";
import { disc, RADIUS, row, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";

/** Asks the cook to set up the household, until they do or say no. */
export default function Invitation() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const { isCramped } = useBreakpoints();
  if (!useSelector(selectShowsInvitation)) return null;

  return (
    <View style={styles.card}>
      <Touchable onPress={() => goTo.screen("Household")} style={styles.offer}>
        {!isCramped && (
          <View style={styles.icon}>
            <Icon icon={Users} tone="accent" />
          </View>
        )}
        <View style={styles.words}>
          <Text type="cardTitle">Who do you cook for?</Text>
          <Text type="small" tone="quiet">
            Servings and allergies, set once
          </Text>
        </View>
        <Text type="cardTitle" tone="accent">
          Set up
        </Text>
      </Touchable>
      <RoundButton
        look="bare"
        label="Dismiss the invitation"
        icon={X}
        onPress={() => dispatch(dismissInvitation())}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...row(0),
    marginTop: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentTint,
  },
  offer: { ...row(10), flex: 1, padding: SPACE.snug, paddingRight: 0, borderRadius: RADIUS.card },
  icon: { ...disc(38), backgroundColor: palette.card },
  words: { flex: 1 },
}));
