import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useRef, useState } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, SPACE } from "../../theme/metrics";
import { motionMs, SLIDE_MS } from "../../theme/motion";
import ActionBar from "../layout/ActionBar";
import View from "../primitives/View";
import { useClose } from "./overlayContext";
import OverlayToast from "./OverlayToast";
import Scrim from "./Scrim";
import { useSheetEdges } from "./useSheetEdges";

const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const AT_ONCE = { ...SLIDE, duration: 1 };
// The slide starts this far in, or its first frame would show nothing.
const FRAME_MS = 17;
const MAX_WIDTH = 560;
const FULL_HEIGHT = ["100%"];
const GRIP = { height: 5, marginVertical: 10 };

// A browser scrolls even a hidden overflow to reach the focus, and would shove a sheet that is still
// sliding in out of place. A detached sheet has no such overflow, and ours is clipped instead.
const IS_BROWSER = Platform.OS === "web";

// The library takes its footer as a component, and a new component on each render would lose focus.
const FooterContext = createContext(null);

/**
 * In a browser the library takes several frames to measure and place a sheet. The keyframes in
 * index.html slide it in from the first, and hold it there until it `isPlaced`.
 */
const slidingIn = (tall, isPlaced) => ({
  minHeight: tall ? "100%" : undefined,
  justifyContent: "flex-end",
  animation: `sheet-in ${motionMs(SLIDE_MS)}ms -${FRAME_MS}ms ${isPlaced ? "backwards" : "both"}`,
});

function Footer(props) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

/** The part of a Sheet that slides and is pulled. Its children scroll between `head` and `footer`. */
export default function SheetFrame({
  head,
  footer,
  tall,
  pullsByGripOnly,
  pullsAway,
  isClosing,
  onOpened,
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(81);
  const sheet = useRef(null);
  const [isPlaced, setPlaced] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const isHeld = IS_BROWSER && !isPlaced;
  const close = useClose();
  const topInset = insets.top + SPACE.lg;
  const footHeight = footer ? footerHeight : insets.bottom;
  const { edges, onHeadLayout, onContentSizeChange } = useSheetEdges({
    tall,
    highestHeadTop: topInset + GRIP.height + 2 * GRIP.marginVertical,
    footHeight,
  });

  useEffect(() => {
    if (isClosing) sheet.current?.forceClose();
  }, [isClosing]);

  function noteRest(index) {
    if (index === 0 && !isPlaced && !isClosing) onOpened?.();
    setPlaced(true);
  }

  const footerBar = footer ? (
    <View style={isHeld && styles.unplaced}>
      <ActionBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {footer}
      </ActionBar>
    </View>
  ) : null;

  return (
    // On Android the gestures' root ignores pointerEvents.
    <View style={[styles.stage, isClosing && styles.leaving]}>
      <GestureHandlerRootView>
        <Scrim onPress={onDismiss} />
        <FooterContext value={footerBar}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={isHeld ? AT_ONCE : SLIDE}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            enableDynamicSizing={!tall}
            detached={IS_BROWSER}
            enableContentPanningGesture={!pullsByGripOnly}
            enableOverDrag={false}
            enablePanDownToClose={pullsAway}
            keyboardBlurBehavior="restore"
            topInset={topInset}
            onChange={noteRest}
            onClose={() => close()}
            backgroundComponent={Ground}
            handleComponent={Grip}
            footerComponent={Footer}
            containerStyle={IS_BROWSER && styles.container}
            style={[
              { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) },
              IS_BROWSER && !isClosing && slidingIn(tall, isPlaced),
            ]}
          >
            {/* As the library's handle, the head would be read out last. */}
            <BottomSheetScrollView
              stickyHeaderIndices={[0]}
              keyboardShouldPersistTaps="handled"
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
              onContentSizeChange={onContentSizeChange}
              style={IS_BROWSER && styles.focusClearance}
            >
              <View style={[styles.head, isScrolled && styles.ruled]} onLayout={onHeadLayout}>
                {head}
              </View>
              <View style={[styles.content, { paddingBottom: SPACE.md + footHeight }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </GestureHandlerRootView>
      <OverlayToast sheet={edges} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, overflow: IS_BROWSER ? "clip" : "hidden" },
  container: { containerType: "size" },
  unplaced: { visibility: "hidden" },
  leaving: { pointerEvents: "box-only" },
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    boxShadow: palette.floatShadow,
    pointerEvents: "none",
  },
  grip: {
    ...GRIP,
    alignSelf: "center",
    width: 48,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.edge,
  },
  // Tab would otherwise stop on a control that lies under the head or the footer.
  focusClearance: { scrollPaddingBlock: "6rem" },
  head: {
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    backgroundColor: palette.page,
  },
  ruled: { boxShadow: `0 1px 0 ${palette.hairline}` },
  content: { gap: SPACE.snug, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
}));
