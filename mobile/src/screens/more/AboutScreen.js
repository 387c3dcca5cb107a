import {
  KEEPING_MEANINGS,
  LABELS_CAVEAT,
  freeOfLabel,
  SWAP_BADGE_LABEL,
} from "@arrowroot/recipe-rules/dish/claimWords";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { countOf } from "@arrowroot/recipe-rules/wording";
import ChefHat from "@lucide/icons/icons/chef-hat";
import Info from "@lucide/icons/icons/info";
import Constants from "expo-constants";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Badge from "../../components/Badge";
import BrandMark from "../../components/BrandMark";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { selectCatalog } from "../../store/catalog/catalog";
import { SPACE } from "../../theme/metrics";
import ScreenRow from "../shared/routing/ScreenRow";
import SubPage from "../shared/routing/SubPage";
import * as about from "./aboutText";

function Topic({ label, paragraphs, children }) {
  return (
    <Labeled label={label}>
      <Card padded>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} type="detail">
            {paragraph}
          </Text>
        ))}
      </Card>
      {children}
    </Labeled>
  );
}

function Meaning({ meaning, ...badge }) {
  return (
    <View style={styles.meaning}>
      <Badge {...badge} />
      <Text type="detail">{meaning}</Text>
    </View>
  );
}

export default function AboutScreen() {
  const { authors, summaries } = useSelector(selectCatalog);
  return (
    <SubPage title="About">
      <View style={styles.brand}>
        <BrandMark size={84} />
        <Text type="title">Arrowroot</Text>
        <Text type="small" tone="quiet">
          Version {Constants.expoConfig.version}
        </Text>
      </View>
      <Topic label="Diet principles" paragraphs={about.PRINCIPLES} />
      <Topic label="Sweeteners" paragraphs={about.SWEETENERS} />
      <Topic label="Dairy" paragraphs={about.DAIRY} />
      <Labeled label="What the badges mean">
        <Notice icon={Info} message={LABELS_CAVEAT} />
        <Card>
          {FREE_OF_FLAGS.map((flag) => (
            <Meaning key={flag} label={freeOfLabel(flag)} meaning={about.FREE_OF_MEANINGS[flag]} />
          ))}
          <Meaning label={SWAP_BADGE_LABEL} tone="secondary" meaning={about.SWAP_MEANING} />
          {Object.entries(KEEPING_MEANINGS).map(([label, meaning]) => (
            <Meaning key={label} label={label} tone="secondary" meaning={meaning} />
          ))}
        </Card>
      </Labeled>
      <Topic label="Nutrition" paragraphs={about.NUTRITION} />
      <Topic label="Contributors" paragraphs={about.PROVENANCE}>
        <Card>
          {authors.map(({ id, displayName }) => (
            <ScreenRow
              key={id}
              screen="Author"
              params={{ id }}
              icon={ChefHat}
              label={displayName}
              detail={countOf(summaries.filter(({ authorId }) => authorId === id).length, "recipe")}
            />
          ))}
        </Card>
      </Topic>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: SPACE.xs },
  meaning: {
    alignItems: "flex-start",
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.snug,
  },
});
