import { FlatList, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Page from "../../../components/layout/Page";
import TopBar from "../../../components/layout/TopBar";
import { column, SPACE } from "../../../theme/metrics";
import { useGoTo } from "./useGoTo";

/** A scrolling screen above the tabs: of its children, or of a `list` given as FlatList's props. */
export default function SubPage({ title, list, children }) {
  const goTo = useGoTo();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;
  return (
    <Page>
      <TopBar title={title} onBack={goTo.back} />
      {list ? (
        <FlatList {...list} contentContainerStyle={[styles.list, { paddingBottom }]} />
      ) : (
        <ScrollView contentContainerStyle={[styles.sections, { paddingBottom }]}>
          {children}
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { ...column(), gap: SPACE.lg, paddingTop: SPACE.sm },
  list: { ...column(), gap: SPACE.snug, paddingTop: SPACE.sm },
});
