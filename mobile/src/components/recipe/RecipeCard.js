import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { durationText } from "../../domain/wording";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, SPACE } from "../../theme/metrics";
import Badge from "../Badge";
import Touchable from "../controls/Touchable";
import Wrap from "../layout/Wrap";
import Text from "../Text";
import DietBadge from "./DietBadge";
import RecipePicture from "./RecipePicture";
import StarButton from "./StarButton";

const LETTERS_ON_A_LINE = 18;

/** Every badge that the household asked for, and otherwise as many as fit on one line. */
function badgesThatFit(badges) {
  const lettersUpTo = (index) =>
    badges.slice(0, index + 1).reduce((sum, { label }) => sum + label.length, 0);
  return badges.filter(
    ({ isWanted }, index) => index === 0 || isWanted || lettersUpTo(index) <= LETTERS_ON_A_LINE,
  );
}

export default function RecipeCard({ summary, badges, matchedFood, isFavorite, onOpen, onStar }) {
  const styles = useStyles();
  const shown = badgesThatFit(badges);
  const time = durationText(summary.totalMin);
  const match = matchedFood && `With ${matchedFood}`;
  const spoken = [
    summary.title,
    summary.authorName,
    match,
    time,
    ...badges.map(({ label }) => label),
  ];

  return (
    <View testID="recipe-card" style={styles.slot}>
      <Touchable label={spoken.filter(Boolean).join(", ")} onPress={onOpen} style={styles.card}>
        <RecipePicture summary={summary} iconSize={32} style={styles.picture}>
          <Badge label={time} icon={Clock} tone="text" style={styles.time} />
        </RecipePicture>
        <View style={styles.words}>
          <Text type="cardTitle" tone="secondary">
            {summary.title}
          </Text>
          <Text type="small" tone="quiet">
            {summary.authorName}
          </Text>
          {match && (
            <Text type="smallBold" tone="accent">
              {match}
            </Text>
          )}
          <Wrap tight style={styles.badges}>
            {shown.map((badge, index) => (
              <DietBadge key={index} badge={badge} />
            ))}
            {badges.length > shown.length && (
              <Text type="badge" tone="accent">{`+${badges.length - shown.length}`}</Text>
            )}
          </Wrap>
        </View>
      </Touchable>
      <StarButton
        small
        label={`Favorite ${summary.title}`}
        isOn={isFavorite}
        onPress={onStar}
        style={styles.star}
      />
    </View>
  );
}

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
  words: { flexGrow: 1, padding: 10 },
  badges: { marginTop: "auto", paddingTop: 6, marginRight: -6 },
}));
