import { View } from "react-native";
import Text from "../../components/Text";
import { durationFigure } from "../../domain/wording";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, row, SPACE } from "../../theme/metrics";

export default function Times({ recipe }) {
  const styles = useStyles();
  const times = { prep: recipe.prepMin, cook: recipe.cookMin, total: recipe.totalMin };
  return (
    <View style={styles.times}>
      {Object.entries(times).map(([name, minutes]) => {
        const { figure, unit } = durationFigure(minutes);
        return (
          <View key={name} accessible style={styles.pill}>
            <View style={styles.figure}>
              <Text type="cardTitle" tone="onAccentFill">
                {figure}
              </Text>
            </View>
            <Text type="badge">{`${unit}\n${name}`}</Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  times: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  pill: {
    ...row(6),
    flexGrow: 1,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
    boxShadow: `inset 0 0 0 1px ${palette.edge}`,
  },
  figure: {
    ...CENTERED,
    alignSelf: "stretch",
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentFill,
  },
}));
