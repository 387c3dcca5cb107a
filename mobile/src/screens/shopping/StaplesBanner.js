import { countOf } from "@arrowroot/recipe-rules/wording";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import House from "@lucide/icons/icons/house";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { usePresent } from "../../components/overlays/overlayContext";
import Text from "../../components/Text";
import { selectStaplesToReview } from "../../store/shopping/shopping";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import StaplesSheet from "./StaplesSheet";

export default function StaplesBanner() {
  const styles = useStyles();
  const present = usePresent();
  const { isCramped } = useBreakpoints();
  const count = useSelector(selectStaplesToReview);
  if (count === 0) return null;
  return (
    <Touchable onPress={() => present(StaplesSheet)} style={styles.banner}>
      <Icon icon={House} size={17} tone="secondary" />
      <Text type="smallBold" tone="secondary" style={styles.words}>
        {`${countOf(count, "staple")} you may already have`}
      </Text>
      {!isCramped && (
        <Text type="smallBold" tone="secondary">
          Review
        </Text>
      )}
      <Icon icon={ChevronRight} size={16} tone="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    ...row(SPACE.sm),
    minHeight: TOUCH_TARGET,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.snug,
    borderRadius: RADIUS.control,
    backgroundColor: palette.secondaryTint,
  },
  words: { flex: 1 },
}));
