import { sortedBy } from "@arrowroot/recipe-rules/collections";
import ExternalLink from "lucide-react-native/icons/external-link";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Page from "../../components/layout/Page";
import PageTitle from "../../components/layout/PageTitle";
import TopBar from "../../components/layout/TopBar";
import Text from "../../components/Text";
import { fits } from "../../domain/household/fit";
import { countOf } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import { selectDiets } from "../../store/household";
import { SPACE, WIDTH } from "../../theme/metrics";
import { visitWebsite } from "../shared/externalActions";
import RecipeGrid from "../shared/finding/RecipeGrid";
import NotFoundScreen from "../shared/routing/NotFoundScreen";
import { useGoTo } from "../shared/routing/useGoTo";

function fitText(count) {
  if (count === 0) return "None of these fits your household's diet.";
  return `Only the first ${count === 1 ? "fits" : `${count} fit`} your household's diet.`;
}

export default function AuthorScreen({ route }) {
  const goTo = useGoTo();
  const { bottom } = useSafeAreaInsets();
  const { authors, summaries } = useSelector(selectCatalog);
  const diets = useSelector(selectDiets);
  const author = authors.find(({ id }) => id === route.params.id);
  if (!author) return <NotFoundScreen message="This author is not in the catalog" />;

  const own = summaries.filter(({ authorId }) => authorId === author.id);
  const fitting = own.filter((summary) => fits(summary, diets)).length;
  const results = sortedBy(own, (summary) => !fits(summary, diets)).map((summary) => ({
    summary,
  }));

  const header = (
    <View style={styles.header}>
      <PageTitle eyebrow={countOf(own.length, "recipe")} title={author.displayName} />
      {author.introduction && <Text>{author.introduction}</Text>}
      {author.siteUrl && (
        <TextButton
          label={`Visit ${author.siteName || "their site"}`}
          endIcon={ExternalLink}
          onPress={() => visitWebsite(author.siteUrl)}
          style={styles.link}
        />
      )}
      {fitting < own.length && (
        <Text type="smallBold" tone="warning">
          {fitText(fitting)}
        </Text>
      )}
    </View>
  );

  return (
    <Page>
      <TopBar onBack={goTo.back} style={styles.bar} />
      <RecipeGrid results={results} header={header} clearance={bottom + SPACE.lg} />
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: WIDTH.wide },
  header: { maxWidth: WIDTH.readable, marginTop: -SPACE.md, marginBottom: SPACE.sm },
  link: { alignSelf: "flex-start" },
});
