import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import { acknowledgeChange, selectChangeText } from "../../store/recipeChanges";

/** Says what a catalog update took from a recipe, until the cook acknowledges it. */
export default function ChangeNotice({ listing, named = false, style }) {
  const dispatch = useDispatch();
  const change = useSelector((state) => selectChangeText(state, listing.id));
  if (!change) return null;
  return (
    <Notice message={named ? `${listing.title}\n${change}` : change} style={style}>
      <TextButton
        label="Got it"
        tone="amber"
        onPress={() => dispatch(acknowledgeChange(listing))}
      />
    </Notice>
  );
}
