import { countOf } from "@arrowroot/recipe-rules/wording";
import Info from "@lucide/icons/icons/info";
import NotebookPen from "@lucide/icons/icons/notebook-pen";
import Settings from "@lucide/icons/icons/settings";
import Star from "@lucide/icons/icons/star";
import Store from "@lucide/icons/icons/store";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import IconTile from "../../components/IconTile";
import Card from "../../components/layout/Card";
import Page from "../../components/layout/Page";
import PageTitle from "../../components/layout/PageTitle";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { useTabClearance } from "../../components/layout/useTabClearance";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { selectFavorites } from "../../store/records/favorites";
import { selectNotes } from "../../store/records/notes";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, SPACE } from "../../theme/metrics";
import HouseholdRow from "../shared/household/HouseholdRow";
import ScreenRow from "../shared/routing/ScreenRow";
import { useGoTo } from "../shared/routing/useGoTo";

const SHORTCUT_WIDTH = 120;

function Shortcut({ screen, icon, tone, label, count }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const flexBasis = SHORTCUT_WIDTH * useBreakpoints().textScale;
  return (
    <Touchable onPress={() => goTo.screen(screen)} style={[styles.shortcut, { flexBasis }]}>
      <IconTile icon={icon} tone={tone} size={52} />
      <View>
        <Text type="subtitle">{label}</Text>
        <Text type="small" tone="quiet">
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

export default function MoreScreen() {
  const styles = useStyles();
  const paddingBottom = useTabClearance();
  const favorites = useSelector((state) => countOf(selectFavorites(state).length, "recipe"));
  const notes = useSelector((state) => countOf(selectNotes(state).length, "note"));
  return (
    <Page>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PageTitle eyebrow="More" title="Your kitchen" />
        <View style={styles.sections}>
          <View style={styles.shortcuts}>
            <Shortcut
              screen="Favorites"
              icon={Star}
              tone="warning"
              label="Favorites"
              count={favorites}
            />
            <Shortcut
              screen="MyNotes"
              icon={NotebookPen}
              tone="accent"
              label="My notes"
              count={notes}
            />
          </View>
          <Card>
            <HouseholdRow />
            <ScreenRow
              screen="Resources"
              icon={Store}
              label="Resources"
              detail="Where to find grain-free staples"
            />
          </Card>
          <Card>
            <ScreenRow
              screen="Settings"
              icon={Settings}
              label="Settings"
              detail="Units, appearance and backups"
            />
            <ScreenRow
              screen="About"
              icon={Info}
              label="About"
              detail="Our principles, badges and kitchens"
            />
          </Card>
        </View>
      </ScrollView>
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  content: column(),
  sections: { gap: SPACE.md },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.snug },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.lg,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
}));
