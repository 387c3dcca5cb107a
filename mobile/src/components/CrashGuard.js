import CookingPot from "lucide-react-native/icons/cooking-pot";
import { Component } from "react";
import Button from "./controls/Button";
import Page from "./layout/Page";
import NothingHere from "./NothingHere";

/** `children` is called with whether it is starting over after a crash. */
export default class CrashGuard extends Component {
  state = { status: "running" };

  static getDerivedStateFromError() {
    return { status: "crashed" };
  }

  render() {
    const { status } = this.state;
    if (status !== "crashed") return this.props.children(status === "restarted");
    return (
      <Page centered>
        <NothingHere
          glyph={CookingPot}
          message="Something boiled over"
          detail="Arrowroot couldn't show that screen. Your notes, queue and list are still on this device."
        >
          <Button label="Back to recipes" onPress={() => this.setState({ status: "restarted" })} />
        </NothingHere>
      </Page>
    );
  }
}
