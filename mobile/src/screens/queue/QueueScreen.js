import CalendarDays from "lucide-react-native/icons/calendar-days";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import Page from "../../components/layout/Page";
import ScreenFooter from "../../components/layout/ScreenFooter";
import { useTabClearance } from "../../components/layout/useTabClearance";
import NothingHere from "../../components/NothingHere";
import { selectQueue, selectQueuedChoices } from "../../store/queue";
import { column, SPACE } from "../../theme/metrics";
import BrowseButton from "../shared/finding/BrowseButton";
import { useAddToList } from "../shared/shopping/useAddToList";
import QueueRows from "./QueueRows";
import QueueTitle from "./QueueTitle";
import WeekStrip from "./WeekStrip";

export default function QueueScreen() {
  const addToList = useAddToList();
  const scroller = useAnimatedRef();
  const [hasScrolled, setScrolled] = useState(false);
  const paddingBottom = useTabClearance();
  const isEmpty = useSelector((state) => selectQueue(state).length === 0);
  const choices = useSelector(selectQueuedChoices);

  return (
    <Page>
      <GestureHandlerRootView>
        <Animated.ScrollView
          ref={scroller}
          onScroll={() => setScrolled(true)}
          contentContainerStyle={styles.content}
        >
          <QueueTitle />
          <WeekStrip />
          {isEmpty ? (
            <NothingHere icon={CalendarDays} message="Queue recipes you want to try this week.">
              <BrowseButton />
            </NothingHere>
          ) : (
            <QueueRows scroller={scroller} hasScrolled={hasScrolled} />
          )}
        </Animated.ScrollView>
      </GestureHandlerRootView>
      <ScreenFooter style={[styles.foot, { paddingBottom }]}>
        {choices.length > 0 && (
          <Button
            label="Add all to shopping list"
            icon={ShoppingBasket}
            onPress={() => addToList(choices)}
          />
        )}
      </ScreenFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { ...column(), paddingBottom: SPACE.snug },
  foot: { ...column(), paddingTop: SPACE.sm },
});
