import Plus from "@lucide/icons/icons/plus";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Segments from "../../components/controls/Segments";
import Page from "../../components/layout/Page";
import PageTitle from "../../components/layout/PageTitle";
import NothingHere from "../../components/NothingHere";
import { usePresent } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import ProgressBar from "../../components/ProgressBar";
import { VIEW_LABELS } from "../../domain/shopping/groups";
import { selectShoppingView, settingsChanged } from "../../store/settings";
import { selectListProgress } from "../../store/shopping/shopping";
import { column, row, SPACE } from "../../theme/metrics";
import BrowseButton from "../shared/finding/BrowseButton";
import ItemSheet from "./ItemSheet";
import ListMenu from "./ListMenu";
import ShoppingList from "./ShoppingList";

const VIEW_OPTIONS = Object.entries(VIEW_LABELS);

function progressText({ done, total }) {
  if (total === 0) return "Nothing to buy";
  return done === total ? "All in the basket" : `${done} of ${total} in the basket`;
}

export default function ShoppingScreen() {
  const dispatch = useDispatch();
  const present = usePresent();
  const view = useSelector(selectShoppingView);
  const progress = useSelector(selectListProgress);

  return (
    <Page>
      <View style={styles.head}>
        <PageTitle eyebrow={progressText(progress)} title="Shopping list">
          <ListMenu />
        </PageTitle>
        {progress.total > 0 && <ProgressBar label="In the basket" {...progress} />}
        <View style={styles.controls}>
          <Segments
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={(shoppingView) => dispatch(settingsChanged({ shoppingView }))}
            style={styles.views}
          />
          <RoundButton
            label="Add an item"
            icon={Plus}
            look={progress.total > 0 ? "main" : "tint"}
            onPress={() => present(ItemSheet)}
          />
        </View>
      </View>
      <ShoppingList
        key={view}
        whenEmpty={
          <NothingHere icon={ShoppingBasket} message="Add ingredients from a recipe.">
            <BrowseButton />
          </NothingHere>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  head: column(),
  controls: { ...row(SPACE.sm), paddingTop: SPACE.snug, paddingBottom: SPACE.xs },
  views: { flex: 1 },
});
