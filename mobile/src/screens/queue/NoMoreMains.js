import Info from "lucide-react-native/icons/info";
import Notice from "../../components/Notice";

export default function NoMoreMains() {
  return (
    <Notice
      role="status"
      tone="secondary"
      icon={Info}
      message="No other mains fit your household's diet. Give a recipe a second day for leftovers."
    />
  );
}
