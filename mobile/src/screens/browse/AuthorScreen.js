import { countOf } from "@arrowroot/recipe-rules/wording";
import ExternalLink from "@lucide/icons/icons/external-link";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Page from "../../components/layout/Page";
import TopBar from "../../components/layout/TopBar";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { kitchensOf } from "../../domain/finding/kitchens";
import { fits } from "../../domain/household/fit";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectDiets, selectHouseholdDiets } from "../../store/household/household";
import { usePalette } from "../../theme/appearance";
import { FILL_PARENT, RADIUS, row, SPACE, WIDTH } from "../../theme/metrics";
import { visitWebsite } from "../shared/externalActions";
import RecipeGrid from "../shared/finding/RecipeGrid";
import NotFoundScreen from "../shared/routing/NotFoundScreen";
import { useGoTo } from "../shared/routing/useGoTo";
import KitchenPicture from "./KitchenPicture";
import UnfitHeading from "./UnfitHeading";

function KitchenHeader({ kitchen }) {
  const { accentFill } = usePalette();
  const { displayName, tagline, summaries, introduction, siteName, siteUrl, color } = kitchen;
  return (
    <View style={styles.header}>
      <View style={[styles.wash, { backgroundColor: color ?? accentFill }]} />
      <View style={styles.identity}>
        <KitchenPicture kitchen={kitchen} size={84} />
        <View style={styles.name}>
          <Text type="recipeTitle" heading={1}>
            {displayName}
          </Text>
          <Text type="smallBold" tone="secondary">
            {[tagline, countOf(summaries.length, "recipe")].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      {introduction ? <Text style={styles.introduction}>{introduction}</Text> : null}
      {siteUrl && (
        <TextButton
          tone="secondary"
          label={`Visit ${siteName || "their site"}`}
          endIcon={ExternalLink}
          onPress={() => visitWebsite(siteUrl)}
          style={styles.link}
        />
      )}
    </View>
  );
}

export default function AuthorScreen({ route }) {
  const goTo = useGoTo();
  const { bottom } = useSafeAreaInsets();
  const catalog = useSelector(selectCatalog);
  const diets = useSelector(selectDiets);
  const hasHouseholdDiet = useSelector(selectHouseholdDiets).length > 0;
  const kitchen = kitchensOf(catalog).find(({ id }) => id === route.params.id);
  if (!kitchen) return <NotFoundScreen message="This author is not in the catalog" />;

  const fitting = kitchen.summaries.filter((summary) => fits(summary, diets));
  const unfit = kitchen.summaries.filter((summary) => !fits(summary, diets));
  const divider = unfit.length > 0 && (
    <UnfitHeading
      count={unfit.length}
      followsCards={fitting.length > 0}
      ruledOutBy={hasHouseholdDiet ? "household" : "filters"}
    />
  );

  return (
    <Page>
      <TopBar onBack={goTo.back} style={styles.bar} />
      <RecipeGrid
        summaries={fitting}
        divider={divider}
        more={unfit}
        header={<KitchenHeader kitchen={kitchen} />}
        clearance={bottom + SPACE.lg}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: WIDTH.wide },
  header: { padding: SPACE.md, marginBottom: SPACE.sm },
  wash: { ...FILL_PARENT, borderRadius: RADIUS.dialog, opacity: 0.12 },
  identity: { ...row(SPACE.snug), flexWrap: "wrap" },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  introduction: { maxWidth: WIDTH.readable, marginTop: SPACE.snug },
  link: { alignSelf: "flex-start", marginBottom: -SPACE.snug },
});
