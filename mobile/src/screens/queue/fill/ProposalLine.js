import { durationText } from "@arrowroot/recipe-rules/wording";
import RefreshCw from "@lucide/icons/icons/refresh-cw";
import X from "@lucide/icons/icons/x";
import RoundButton from "../../../components/controls/RoundButton";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import { usePresent } from "../../../components/overlays/overlayContext";
import View from "../../../components/primitives/View";
import { weekdayOf } from "../../../domain/calendar";
import { choiceFacts } from "../../../domain/plan/planText";
import DishLine from "../DishLine";
import ProposalSheet from "./ProposalSheet";

export default function ProposalLine({ proposal, askedSize, onReplace, onSkip }) {
  const present = usePresent();
  const { isCramped } = useBreakpoints();
  const { day, role, summary, choice, reason } = proposal;
  const isSide = role === "side";
  const weekday = weekdayOf(day);

  return (
    <DishLine
      summary={summary}
      fat={choice.fat}
      facts={[
        isSide && "Side",
        durationText(summary.totalMin),
        ...choiceFacts(summary, choice, askedSize),
      ]}
      remark={isSide ? null : reason}
      onPress={() => present(ProposalSheet, { summary, choice })}
    >
      <View style={{ flexDirection: isCramped ? "column" : "row" }}>
        <RoundButton
          repeatable
          label={`Replace ${weekday}'s ${isSide ? "side" : "dinner"}`}
          icon={RefreshCw}
          look="bare"
          tone="accent"
          onPress={onReplace}
        />
        <RoundButton
          label={`Skip ${weekday}${isSide ? "'s side" : ""}`}
          icon={X}
          look="bare"
          onPress={onSkip}
        />
      </View>
    </DishLine>
  );
}
