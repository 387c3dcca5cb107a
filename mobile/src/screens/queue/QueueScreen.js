import CalendarDays from "@lucide/icons/icons/calendar-days";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useSelector } from "react-redux";
import Page from "../../components/layout/Page";
import ScreenFooter from "../../components/layout/ScreenFooter";
import { useTabClearance } from "../../components/layout/useTabClearance";
import NothingHere from "../../components/NothingHere";
import { selectOutline } from "../../store/plan/planSelectors";
import { column, SPACE } from "../../theme/metrics";
import BrowseButton from "../shared/finding/BrowseButton";
import AddAllButton from "./AddAllButton";
import QueueRows from "./QueueRows";
import WeekOverview from "./WeekOverview";

export default function QueueScreen() {
  const scroller = useAnimatedRef();
  const [hasScrolled, setScrolled] = useState(false);
  const paddingBottom = useTabClearance();
  const hasRows = useSelector((state) => selectOutline(state).length > 0);

  return (
    <Page>
      <GestureHandlerRootView>
        <Animated.ScrollView
          ref={scroller}
          onScroll={() => setScrolled(true)}
          contentContainerStyle={styles.content}
        >
          <WeekOverview />
          {hasRows && <QueueRows scroller={scroller} hasScrolled={hasScrolled} />}
          {!hasRows && (
            <NothingHere icon={CalendarDays} message="Queue recipes you want to try this week.">
              <BrowseButton />
            </NothingHere>
          )}
        </Animated.ScrollView>
      </GestureHandlerRootView>
      <ScreenFooter style={[styles.foot, { paddingBottom }]}>
        <AddAllButton />
      </ScreenFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: column(),
  foot: { ...column(), paddingTop: SPACE.sm },
});
