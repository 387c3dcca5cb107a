import { groupBy } from "@arrowroot/recipe-rules/collections";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Store from "@lucide/icons/icons/store";
import { useState } from "react";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import IconTile from "../../components/IconTile";
import Labeled from "../../components/layout/Labeled";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import NothingHere from "../../components/NothingHere";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { selectCatalog } from "../../store/catalog/catalog";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, SPACE } from "../../theme/metrics";
import BrowseButton from "../shared/finding/BrowseButton";
import SubPage from "../shared/routing/SubPage";
import ResourceCard from "./ResourceCard";
import { lookOfCategory } from "./resourceLooks";

const TILE_WIDTH = 90;

export default function ResourcesScreen() {
  const styles = useStyles();
  const minWidth = TILE_WIDTH * useBreakpoints().textScale;
  const { resources } = useSelector(selectCatalog);
  const byCategory = groupBy(resources, ({ category }) => capitalize(category));
  const categories = [...byCategory.keys()];
  const [picked, setPicked] = useState(null);
  const shown = byCategory.has(picked) ? picked : categories[0];

  if (resources.length === 0) {
    return (
      <SubPage title="Resources">
        <NothingHere icon={Store} message="This catalog has no resources yet.">
          <BrowseButton />
        </NothingHere>
      </SubPage>
    );
  }

  return (
    <SubPage title="Resources">
      <View role="radiogroup" aria-label="Category" style={styles.categories}>
        {categories.map((category) => (
          <Touchable
            key={category}
            role="radio"
            checked={category === shown}
            onPress={() => setPicked(category)}
            style={[styles.category, { minWidth }, category === shown && styles.chosen]}
          >
            <IconTile {...lookOfCategory(category)} size={48} square />
            <Text type="smallBold" centered>
              {category}
            </Text>
          </Touchable>
        ))}
      </View>
      <Labeled label={shown}>
        <View style={styles.cards}>
          {byCategory.get(shown).map((resource) => (
            <ResourceCard key={resource.id} resource={resource} />
          ))}
        </View>
      </Labeled>
    </SubPage>
  );
}

const useStyles = themedStyles((palette) => ({
  categories: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  category: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  chosen: { borderColor: palette.accent },
  cards: { gap: SPACE.snug },
}));
