import { useSelector } from "react-redux";
import RecipeLine from "../../components/recipe/RecipeLine";
import { SWAP_BADGE_LABEL } from "../../domain/badges";
import { shortWeekday } from "../../domain/calendar";
import { startsSwapped } from "../../domain/diet";
import { durationText } from "../../domain/wording";
import { selectDiet } from "../../store/settings";

export default function ProposalLine({
  proposal: { listing, reason, weekday },
  namesDay,
  ...props
}) {
  const isSwapped = useSelector((state) => startsSwapped(listing, selectDiet(state)));
  const time = durationText(listing.totalMin);
  return (
    <RecipeLine
      listing={listing}
      eyebrow={namesDay ? `${shortWeekday(weekday)} · ${time}` : time}
      detail={isSwapped ? SWAP_BADGE_LABEL : null}
      remark={reason}
      {...props}
    />
  );
}
