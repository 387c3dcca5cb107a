import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { Platform, View } from "react-native";
import Sortable from "react-native-sortables";
import { shallowEqual, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import SwipeRow from "../../components/controls/SwipeRow";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { useMenu } from "../../components/overlays/useMenu";
import RecipePicture from "../../components/recipe/RecipePicture";
import Text from "../../components/Text";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog, selectRecipeSummary } from "../../store/catalog";
import { selectChoice } from "../../store/choices";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import RecipeWarnings from "../shared/household/RecipeWarnings";
import { useGoTo } from "../shared/routing/useGoTo";
import RowChoices from "./RowChoices";
import RowStatus from "./RowStatus";
import { useRowActions } from "./useRowActions";

const PADDING = 10;

export default function QueueRow({ item }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const { isCramped } = useBreakpoints();
  const showMenu = useMenu();
  const summary = useSelector((state) => selectRecipeSummary(state, item.recipeId));
  const choice = useSelector(
    (state) => (summary ? selectChoice(state, summary) : item),
    shallowEqual,
  );
  const { swipeActions, menuItems } = useRowActions(item.recipeId, choice);
  const { title, was } = titleOf(item, useSelector(selectCatalog));
  const open = () => goTo.recipe(item.recipeId);

  return (
    <View testID="queue-row" role="group" aria-label={title} style={styles.frame}>
      <SwipeRow testID={`swipe-${item.recipeId}`} actions={swipeActions}>
        <View style={styles.card}>
          <View style={styles.main}>
            {/* The title beside it is the same link, so keyboards and screen readers skip this one. */}
            <Touchable
              aria-hidden
              tabIndex={-1}
              onPress={open}
              style={[styles.pictureSlot, isCramped && styles.smallPicture]}
            >
              <RecipePicture summary={summary} style={styles.picture} />
            </Touchable>
            <View style={styles.details}>
              <Touchable onPress={open} style={styles.title}>
                <Text type="cardTitle" tone={summary ? "secondary" : "quiet"}>
                  {title}
                </Text>
                {was && (
                  <Text type="small" tone="quiet">
                    {was}
                  </Text>
                )}
              </Touchable>
              {summary && <RowChoices summary={summary} choice={choice} days={item.days} />}
              {summary && <RowStatus summary={summary} choice={choice} />}
            </View>
            <View style={styles.edge}>
              <RoundButton
                label={`Actions for ${title}`}
                icon={EllipsisVertical}
                look="bare"
                onPress={() => showMenu({ title, subtitle: was, items: menuItems })}
              />
              <Sortable.Handle>
                <View testID="drag-handle" style={styles.handle}>
                  <Icon icon={GripVertical} tone="quiet" />
                </View>
              </Sortable.Handle>
            </View>
          </View>
          {summary && (
            <RecipeWarnings withSize summary={summary} fat={choice.fat} style={styles.warnings} />
          )}
        </View>
      </SwipeRow>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { borderRadius: RADIUS.card, overflow: "hidden", boxShadow: palette.cardShadow },
  card: { backgroundColor: palette.card },
  main: { flexDirection: "row", alignItems: "flex-start" },
  pictureSlot: { width: "24%", maxWidth: 96, margin: PADDING },
  smallPicture: { width: 52 },
  picture: { aspectRatio: 1, borderRadius: RADIUS.control },
  details: { flex: 1, paddingBottom: PADDING, marginRight: -SPACE.xs },
  title: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    marginBottom: -6,
  },
  edge: { alignSelf: "stretch", justifyContent: "space-between", paddingVertical: SPACE.xs },
  handle: {
    ...CENTERED,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    ...Platform.select({ web: { touchAction: "none", cursor: "grab" } }),
  },
  warnings: { paddingHorizontal: PADDING, paddingBottom: PADDING },
}));
