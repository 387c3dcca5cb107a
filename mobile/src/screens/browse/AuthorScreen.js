import ExternalLink from "lucide-react-native/icons/external-link";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Page from "../../components/layout/Page";
import PageTitle from "../../components/layout/PageTitle";
import TopBar from "../../components/layout/TopBar";
import Text from "../../components/Text";
import { sortedBy } from "../../domain/collections";
import { fitsDiet } from "../../domain/diet";
import { countOf } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import { selectDiet } from "../../store/settings";
import { SPACE, WIDTH } from "../../theme/metrics";
import { visitWebsite } from "../shared/handOff";
import NotFoundScreen from "../shared/NotFoundScreen";
import RecipeGrid from "../shared/RecipeGrid";
import { useGoTo } from "../shared/useGoTo";

function fitText(count) {
  if (count === 0) return "None of these fits your household's diet.";
  return `Only the first ${count === 1 ? "fits" : `${count} fit`} your household's diet.`;
}

export default function AuthorScreen({ route }) {
  const goTo = useGoTo();
  const { bottom } = useSafeAreaInsets();
  const { authors, listings } = useSelector(selectCatalog);
  const diet = useSelector(selectDiet);
  const author = authors.find(({ id }) => id === route.params.id);
  if (!author) return <NotFoundScreen message="This author is not in the catalog" />;

  const own = listings.filter(({ authorId }) => authorId === author.id);
  const fitting = own.filter((listing) => fitsDiet(listing, diet)).length;
  const results = sortedBy(own, (listing) => !fitsDiet(listing, diet)).map((listing) => ({
    listing,
  }));

  const header = (
    <View style={styles.header}>
      <PageTitle eyebrow={countOf(own.length, "recipe")} title={author.displayName} />
      {author.introduction && <Text>{author.introduction}</Text>}
      {author.siteUrl && (
        <TextButton
          label={`Visit ${author.siteName || "their site"}`}
          endGlyph={ExternalLink}
          onPress={() => visitWebsite(author.siteUrl)}
          style={styles.link}
        />
      )}
      {fitting < own.length && (
        <Text type="smallBold" tone="amber">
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
