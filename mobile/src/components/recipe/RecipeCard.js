import { durationText } from "@arrowroot/recipe-rules/wording";
import CalendarCheck from "@lucide/icons/icons/calendar-check";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import Clock from "@lucide/icons/icons/clock";
import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import { memo } from "react";
import { themedStyles } from "../../theme/appearance";
import { disc, RADIUS, row, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import Badge from "../Badge";
import Touchable from "../controls/Touchable";
import Icon from "../Icon";
import View from "../primitives/View";
import Text from "../Text";
import DietBadge from "./DietBadge";
import RecipePicture from "./RecipePicture";
import StarButton from "./StarButton";

const PADDING = 10;
const QUEUE_DISC = 32;

/** `notes` say why a search shows this card. The `actions` are shared by all cards of a list. */
function RecipeCard({ summary, verdict, notes, isFavorite, isQueued, isRoomy, actions }) {
  const styles = useStyles();
  const { title, authorName } = summary;
  const { warning } = verdict;
  // Green badges beside a warning would read as an all-clear.
  const badges = warning ? [] : verdict.badges;
  const room = isRoomy ? 2 : 1;
  const shown = badges.filter(({ isWanted }, index) => isWanted || index < room);
  // The badges that were asked for all show, and the count of the rest gives way to them.
  const moreCount = shown.length > room ? 0 : badges.length - shown.length;
  const time = durationText(summary.totalMin);
  const spoken = [
    title,
    warning?.long,
    authorName,
    notes,
    time,
    ...badges.map(({ label }) => label),
  ];
  // A dish that does not fit is opened, and its warning read, before it is queued.
  const hasQueueButton = isQueued || !warning;

  return (
    <View testID="recipe-card" style={styles.slot}>
      <Touchable
        label={spoken.filter(Boolean).join(", ")}
        onPress={() => actions.open(summary)}
        style={styles.card}
      >
        <RecipePicture summary={summary} iconSize={32} style={styles.picture}>
          <Badge label={time} icon={Clock} tone="text" style={styles.time} />
        </RecipePicture>
        <View style={styles.words}>
          <Text type="cardTitle" tone="secondary">
            {title}
          </Text>
          <Text type="small" tone="quiet">
            {authorName}
          </Text>
          {notes ? (
            <Text type="smallBold" tone="accent">
              {notes}
            </Text>
          ) : null}
          <View style={styles.badges}>
            {warning && <Badge label={warning.short} icon={TriangleAlert} tone="danger" />}
            {shown.map((badge, index) => (
              <DietBadge key={index} badge={badge} />
            ))}
            {moreCount > 0 && <Text type="badge" tone="accent">{`+${moreCount}`}</Text>}
            {hasQueueButton && <View style={styles.roomForButton} />}
          </View>
        </View>
      </Touchable>
      <StarButton
        small
        label={`Favorite ${title}`}
        isOn={isFavorite}
        onPress={() => actions.toggleFavorite(summary, isFavorite)}
        style={styles.star}
      />
      {hasQueueButton && (
        <Touchable
          role="checkbox"
          label={`Queue ${title}`}
          checked={isQueued}
          onPress={() => actions.toggleQueued(summary, isQueued)}
          style={styles.queue}
        >
          <View style={isQueued ? styles.queuedDisc : styles.queueDisc}>
            <Icon
              icon={isQueued ? CalendarCheck : CalendarPlus}
              size={17}
              tone={isQueued ? "onAccentFill" : "accent"}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export default memo(RecipeCard);

const useStyles = themedStyles((palette) => ({
  slot: { flexGrow: 1, margin: SPACE.snug / 2 },
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  picture: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  time: { position: "absolute", left: SPACE.sm, bottom: SPACE.sm },
  star: { position: "absolute", top: 2, right: 2 },
  words: { flexGrow: 1, padding: PADDING, paddingBottom: SPACE.sm },
  badges: {
    ...row(SPACE.xs),
    flexWrap: "wrap",
    marginTop: "auto",
    marginRight: -2,
    paddingTop: SPACE.xs,
  },
  roomForButton: { width: QUEUE_DISC - SPACE.xs, height: QUEUE_DISC - 2 },
  queue: { ...disc(TOUCH_TARGET), position: "absolute", right: 2, bottom: 1 },
  queueDisc: { ...disc(QUEUE_DISC), backgroundColor: palette.accentTint },
  queuedDisc: { ...disc(QUEUE_DISC), backgroundColor: palette.accentFill },
}));
