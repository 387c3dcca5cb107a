import BookOpen from "@lucide/icons/icons/book-open";
import Button from "../../../components/controls/Button";
import { useGoTo } from "../routing/useGoTo";

export default function BrowseButton() {
  const goTo = useGoTo();
  return (
    <Button
      label="Browse recipes"
      icon={BookOpen}

      onPress={() => goTo.tab("Browse")}
    />
  );
}
