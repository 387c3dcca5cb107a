import WandSparkles from "@lucide/icons/icons/wand-sparkles";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import TextButton from "../../components/controls/TextButton";
import PageTitle from "../../components/layout/PageTitle";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { usePresent } from "../../components/overlays/overlayContext";
import { useSharedState } from "../../components/sharedState";
import { weekFrom } from "../../domain/calendar";
import { dinnerOn } from "../../domain/plan/mealtimes";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectCalendar } from "../../store/plan/planSelectors";
import { selectToday } from "../../store/today";
import { RADIUS, SPACE } from "../../theme/metrics";
import { useStartCooking } from "../shared/cooking/useStartCooking";
import WeekStrip from "../shared/plan/WeekStrip";
import { useGoTo } from "../shared/routing/useGoTo";
import DaySheet from "./day/DaySheet";
import { dayDrop, strip } from "./dayDrop";
import FillWeekSheet from "./fill/FillWeekSheet";
import QueueMenu from "./QueueMenu";

/** An empty week spells "Fill my week" out. Once there is a plan, the dishes need that room. */
function placeOfFill(planned, { isCramped, isShort }) {
  if (planned === 0) return "strip";
  if (!isCramped) return "title";
  return isShort ? "menu" : "strip";
}

/** The title and the strip, both about the week that the strip is turned to. */
export default function WeekOverview() {
  const goTo = useGoTo();
  const present = usePresent();
  const startCooking = useStartCooking();
  const breakpoints = useBreakpoints();
  const catalog = useSelector(selectCatalog);
  const calendar = useSelector(selectCalendar);
  const drop = useSharedState(dayDrop);
  const [week, setWeek] = useState(0);
  const days = weekFrom(useSelector(selectToday), week);
  const openDays = days.filter((day) => !dinnerOn(calendar, day, catalog));
  const planned = days.length - openDays.length;

  const canFill = openDays.length > 0 && !catalog.isMissing;
  const fillPlace = canFill ? placeOfFill(planned, breakpoints) : null;
  const fill = {
    label: "Fill my week",
    icon: WandSparkles,
    onPress: () => present(FillWeekSheet, { days: openDays }),
  };

  async function openDay(day) {
    const { recipeId, meals } = (await present(DaySheet, { day })) ?? {};
    if (recipeId) goTo.recipe(recipeId);
    if (meals) startCooking(meals);
  }

  return (
    <>
      <PageTitle
        eyebrow={planned > 0 ? `${planned} of 7 days planned` : "Nothing planned yet"}
        title="Cooking Queue"
      >
        {fillPlace === "title" && <RoundButton {...fill} tone="accent" />}
        <QueueMenu days={days} firstItem={fillPlace === "menu" && fill} />
      </PageTitle>
      <WeekStrip
        ref={strip}
        drop={drop}
        week={week}
        onWeek={setWeek}
        onDay={openDay}
        style={styles.card}
      >
        {fillPlace === "strip" && <TextButton {...fill} style={styles.fill} />}
      </WeekStrip>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.snug },
  fill: { justifyContent: "center", borderRadius: RADIUS.card },
});
