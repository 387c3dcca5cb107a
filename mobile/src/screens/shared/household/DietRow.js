import { capitalize } from "@arrowroot/recipe-rules/wording";
import Users from "@lucide/icons/icons/users";
import MenuRow from "../../../components/controls/MenuRow";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { dietText } from "../../../domain/household/diet";
import { EVERYONE } from "../../../domain/household/people";
import { themedStyles } from "../../../theme/appearance";
import { disc } from "../../../theme/metrics";

function Initial({ name }) {
  const styles = useStyles();
  const [letter] = name;
  return (
    <View aria-hidden style={styles.initial}>
      <Text type="cardTitle" tone="secondary" maxFontSizeMultiplier={1}>
        {letter.toUpperCase()}
      </Text>
    </View>
  );
}

/** A person, or Everyone, with their diet. */
export default function DietRow({ as: Row = MenuRow, diet, ...props }) {
  const whose = diet.name
    ? { label: diet.name, start: <Initial name={diet.name} /> }
    : { label: EVERYONE, icon: Users };
  return <Row {...whose} detail={capitalize(dietText(diet))} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  initial: { ...disc(38), backgroundColor: palette.secondaryTint },
}));
