import Compass from "@lucide/icons/icons/compass";
import NothingHere from "../../../components/NothingHere";
import BrowseButton from "../finding/BrowseButton";
import SubPage from "./SubPage";

export default function NotFoundScreen({ message = "There's nothing at this address" }) {
  return (
    <SubPage title="Not found">
      <NothingHere
        icon={Compass}
        message={message}
        detail="The link may be mistyped or out of date."
      >
        <BrowseButton />
      </NothingHere>
    </SubPage>
  );
}
