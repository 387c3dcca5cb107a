import ExternalLink from "@lucide/icons/icons/external-link";
import { StyleSheet } from "react-native";
import TextButton from "../../components/controls/TextButton";
import IconTile from "../../components/IconTile";
import Card from "../../components/layout/Card";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { row, SPACE } from "../../theme/metrics";
import { visitWebsite } from "../shared/externalActions";
import { lookOfCategory } from "./resourceLooks";

export default function ResourceCard({
  resource: { category, name, description, whereToFind, url },
}) {
  return (
    <Card padded>
      <View style={styles.head}>
        <IconTile {...lookOfCategory(category)} square />
        <Text type="subtitle" heading={3}>
          {name}
        </Text>
      </View>
      <Text type="detail">{description}</Text>
      <Text type="detail" tone="quiet">
        <Text type="chip" tone="secondary">
          Where to find:{" "}
        </Text>
        {whereToFind}
      </Text>
      {url && (
        <TextButton
          label="Read more"
          spokenLabel={`Read more about ${name}`}
          endIcon={ExternalLink}
          onPress={() => visitWebsite(url)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: row(SPACE.snug),
  link: { alignSelf: "flex-start", marginVertical: -10 },
});
