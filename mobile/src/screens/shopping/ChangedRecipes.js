import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectListing } from "../../store/catalog";
import { selectChangeText } from "../../store/recipeChanges";
import { selectListedRecipes } from "../../store/shopping";
import { SPACE } from "../../theme/metrics";
import ChangeNotice from "../shared/ChangeNotice";

const selectChangedListings = (state) =>
  [...selectListedRecipes(state).keys()]
    .filter((recipeId) => selectChangeText(state, recipeId))
    .map((recipeId) => selectListing(state, recipeId));

export default function ChangedRecipes() {
  const listings = useSelector(selectChangedListings, shallowEqual);
  return listings.map((listing) => (
    <ChangeNotice key={listing.id} named listing={listing} style={styles.notice} />
  ));
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACE.sm },
});
