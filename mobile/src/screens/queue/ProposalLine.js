import { useSelector } from "react-redux";
import RecipeLine from "../../components/recipe/RecipeLine";
import { shortWeekday } from "../../domain/calendar";
import { isSwap } from "../../domain/catalog/swaps";
import { SWAP_BADGE_LABEL } from "../../domain/household/badges";
import { durationText } from "../../domain/wording";
import { selectChoice } from "../../store/choices";

export default function ProposalLine({
  proposal: { summary, reason, weekday },
  namesDay,
  ...props
}) {
  const isSwapped = useSelector((state) => isSwap(summary, selectChoice(state, summary).fat));
  const time = durationText(summary.totalMin);
  return (
    <RecipeLine
      summary={summary}
      eyebrow={namesDay ? `${shortWeekday(weekday)} · ${time}` : time}
      detail={isSwapped ? SWAP_BADGE_LABEL : null}
      remark={reason}
      {...props}
    />
  );
}
