import { useSelector } from "react-redux";
import RecipeLine from "../../components/recipe/RecipeLine";
import { shortWeekday } from "../../domain/calendar";
import { SWAP_BADGE_LABEL } from "../../domain/household/badges";
import { startsSwapped } from "../../domain/household/diet";
import { durationText } from "../../domain/wording";
import { selectDiet } from "../../store/settings";

export default function ProposalLine({
  proposal: { summary, reason, weekday },
  namesDay,
  ...props
}) {
  const isSwapped = useSelector((state) => startsSwapped(summary, selectDiet(state)));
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
