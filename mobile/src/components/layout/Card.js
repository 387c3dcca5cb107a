import { Children, Fragment } from "react";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, SPACE } from "../../theme/metrics";
import View from "../primitives/View";

/** A white card: `padded` around its content, or else with a hairline between its rows. */
export default function Card({ padded = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...props}>
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View style={styles.hairline} />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: palette.card, boxShadow: palette.cardShadow },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  hairline: { height: 1, backgroundColor: palette.hairline },
}));
