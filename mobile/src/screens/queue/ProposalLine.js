import { useSelector } from "react-redux";
import RecipeLine from "../../components/recipe/RecipeLine";
import { SWAP_BADGE_LABEL } from "../../domain/badges";
import { startsSwapped } from "../../domain/diet";
import { durationText } from "../../domain/wording";
import { selectDiet } from "../../store/settings";

export default function ProposalLine({ proposal: { listing, reason }, ...props }) {
  const isSwapped = useSelector((state) => startsSwapped(listing, selectDiet(state)));
  const detail = durationText(listing.totalMin) + (isSwapped ? ` · ${SWAP_BADGE_LABEL}` : "");
  return <RecipeLine listing={listing} detail={detail} remark={reason} {...props} />;
}
