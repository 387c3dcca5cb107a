import CookingPot from "@lucide/icons/icons/cooking-pot";
import { Component } from "react";
import Button from "./controls/Button";
import Page from "./layout/Page";
import NothingHere from "./NothingHere";
import Text from "./Text";

/** `children` is called with whether it is starting over after a crash. */
export default class CrashGuard extends Component {
  state = { status: "running", error: null };

  static getDerivedStateFromError(error) {
    return { status: "crashed", error };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { status, error } = this.state;
    if (status !== "crashed") return this.props.children(status === "restarted");
    return (
      <Page centered>
        <NothingHere
          icon={CookingPot}
          message="Something boiled over"
          detail="Arrowroot couldn't show that screen. Your notes, queue and list are still on this device."
        >
          <Button label="Back to recipes" onPress={() => this.setState({ status: "restarted" })} />
          <Text type="small" tone="quiet" centered selectable numberOfLines={4}>
            {String(error)}
          </Text>
        </NothingHere>
      </Page>
    );
  }
}
