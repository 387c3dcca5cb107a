import Share from "@lucide/icons/icons/share";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "../../components/controls/RoundButton";
import TopBar from "../../components/layout/TopBar";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import StarButton from "../../components/recipe/StarButton";
import { themedStyles } from "../../theme/appearance";
import { row, SPACE, WIDTH } from "../../theme/metrics";
import { useFavorite } from "../shared/records/useFavorite";
import { useGoTo } from "../shared/routing/useGoTo";

/** Its `look` follows the scroll: "floating" on the picture, then "solid", then "titled". */
export default function RecipeBar({ summary, look, onShare }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const { top } = useSafeAreaInsets();
  const { isCramped } = useBreakpoints();
  const { isFavorite, toggleFavorite } = useFavorite(summary.id);
  return (
    <View style={[styles.floating, look !== "floating" && styles.solid]}>
      <View style={[styles.statusBarGround, { height: top }]} />
      <TopBar
        title={look === "titled" && !isCramped ? summary.title : null}
        onBack={goTo.back}
        style={styles.bar}
      >
        <View style={styles.buttons}>
          <RoundButton label="Share" icon={Share} onPress={onShare} />
          <StarButton label="Favorite" isOn={isFavorite} onPress={toggleFavorite} />
        </View>
      </TopBar>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  floating: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  solid: {
    backgroundColor: palette.page,
    boxShadow: `0 1px 0 ${palette.hairline}`,
    pointerEvents: "auto",
  },
  // Keeps the clock readable over a picture of any color.
  statusBarGround: { backgroundColor: palette.page, opacity: 0.7 },
  bar: { maxWidth: WIDTH.wide },
  buttons: row(SPACE.sm),
}));
