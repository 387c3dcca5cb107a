import { groupBy, sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import Info from "@lucide/icons/icons/info";
import { useState } from "react";
import { useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import Card from "../../../components/layout/Card";
import Labeled from "../../../components/layout/Labeled";
import Notice from "../../../components/Notice";
import { useClose } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import Unhurried from "../../../components/Unhurried";
import { dayTitle } from "../../../domain/plan/dayText";
import { selectHousehold } from "../../../store/household/household";
import { queueDishes } from "../../../store/plan/planActions";
import { motionMs, SLIDE_MS } from "../../../theme/motion";
import ServingSegments from "../../shared/plan/ServingSegments";
import { usePlanChange } from "../../shared/plan/usePlanChange";
import ProposalLine from "./ProposalLine";
import { useWeekProposal } from "./useWeekProposal";

const COMMON_SIZES = [2, 3, 4, 5, 6, 8];
const FIRST_GUESS = 4;
const DAYS_ON_SCREEN = 3;

export default function FillWeekSheet({ days }) {
  const close = useClose();
  const changePlan = usePlanChange();
  const usualSize = useSelector((state) => selectHousehold(state).servings) ?? FIRST_GUESS;
  const [servings, setServings] = useState(usualSize);
  const { week, dinners, hasRunOut, replace, skip } = useWeekProposal(days, servings);
  const dinnersText = countOf(dinners, "dinner");

  function accept() {
    close();
    const dishes = week.map((proposal) => ({ ...proposal, mealtime: "dinner" }));
    changePlan(queueDishes(dishes), `Added ${dinnersText} to your queue`);
  }

  const dayCards = [...groupBy(week, ({ day }) => day)].map(([day, proposals]) => (
    <Labeled key={day} label={dayTitle(day)}>
      <Card>
        {proposals.map((proposal) => (
          <ProposalLine
            key={proposal.role}
            proposal={proposal}
            askedSize={servings}
            onReplace={() => replace(proposal)}
            onSkip={() => skip(proposal)}
          />
        ))}
      </Card>
    </Labeled>
  ));

  return (
    <Sheet
      tall={days.length > DAYS_ON_SCREEN}
      title="Fill my week"
      subtitle="Dinners that suit your household. Tap one for a look."
      footer={dinners > 0 && <Button label={`Add ${dinnersText} to the queue`} onPress={accept} />}
    >
      <ServingSegments
        sizes={sortedBy(unique([...COMMON_SIZES, usualSize]), Number)}
        value={servings}
        onChange={setServings}
      />
      {hasRunOut && (
        <Notice
          role="status"
          tone="secondary"
          icon={Info}
          message="Nothing else fits your household's diet and time. A day can also take leftovers."
        />
      )}
      {dayCards.slice(0, DAYS_ON_SCREEN)}
      <Unhurried afterMs={motionMs(SLIDE_MS)}>{dayCards.slice(DAYS_ON_SCREEN)}</Unhurried>
    </Sheet>
  );
}
