import BookOpen from "@lucide/icons/icons/book-open";
import ExternalLink from "@lucide/icons/icons/external-link";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import { visitWebsite } from "../shared/externalActions";

const WEB_PAGE = /^https?:\/\//;

export default function SourceCredit({ source: { name, url } }) {
  const link = WEB_PAGE.test(url) && {
    role: "link",
    endIcon: ExternalLink,
    onPress: () => visitWebsite(url),
  };
  return (
    <Card>
      <MenuRow icon={BookOpen} label="Original recipe" detail={name} {...link} />
    </Card>
  );
}
