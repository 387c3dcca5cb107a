import { toggled } from "@arrowroot/recipe-rules/collections";
import X from "lucide-react-native/icons/x";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { plannedOn } from "../../domain/plan/queue";
import { suggestMains } from "../../domain/plan/suggestions";
import { listOf } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import {
  acceptProposals,
  queueItemEdited,
  selectQueue,
  selectQueuedSummaries,
} from "../../store/queue";
import { dispatchAndSave } from "../../store/saving";
import { selectSuggestionFacts, selectUsualServings } from "../../store/suggestions";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import NoMoreMains from "./NoMoreMains";
import ProposalLine from "./ProposalLine";

const SUGGESTIONS = 4;

function Section({ label, children }) {
  if (children.length === 0) return null;
  return (
    <Labeled label={label}>
      <Card>{children}</Card>
    </Labeled>
  );
}

/** What is planned for one day, and what could be. Closes with the id of a recipe to open, if any. */
export default function DaySheet({ weekday }) {
  const dispatch = useDispatch();
  const close = useClose();
  const saveWithToast = useSaveWithToast();
  const catalog = useSelector(selectCatalog);
  const queue = useSelector(selectQueue);
  const household = useSelector(selectSuggestionFacts);
  const planned = useSelector(selectQueuedSummaries);
  const servings = useSelector(selectUsualServings);
  const proposals = suggestMains(household, { planned, weekday, count: SUGGESTIONS });

  const recipeOf = ({ recipeId, recipeSnapshot }) => ({
    summary: recipeSummaryIn(catalog, recipeId),
    recipeSnapshot,
  });
  const dayToggled = ({ recipeId, days }) =>
    queueItemEdited({ recipeId, days: toggled(days, weekday) });

  function plan(thunk) {
    close();
    saveWithToast(thunk, `Planned for ${weekday}`);
  }

  const offer = (item) => (
    <WarnedRecipeLine
      key={item.recipeId}
      {...recipeOf(item)}
      detail={listOf(item.days)}
      onPress={() => plan(dispatchAndSave(dayToggled(item)))}
    />
  );

  return (
    <Sheet title={weekday}>
      <Section label="Planned">
        {plannedOn(queue, weekday).map((item) => (
          <WarnedRecipeLine
            key={item.recipeId}
            {...recipeOf(item)}
            onPress={() => close(item.recipeId)}
          >
            <RoundButton
              label={`Take ${item.recipeSnapshot.title} off ${weekday}`}
              icon={X}
              look="bare"
              onPress={() => dispatch(dayToggled(item))}
            />
          </WarnedRecipeLine>
        ))}
      </Section>
      <Section label="From your queue">
        {queue.filter(({ days }) => days.length === 0).map(offer)}
      </Section>
      <Section label="Suggestions">
        {proposals.map((proposal) => (
          <ProposalLine
            key={proposal.summary.id}
            proposal={proposal}
            onPress={() => plan(acceptProposals([proposal], servings))}
          />
        ))}
      </Section>
      {proposals.length === 0 && <NoMoreMains />}
      <Section label="Leftovers">
        {queue.filter(({ days }) => days.length > 0 && !days.includes(weekday)).map(offer)}
      </Section>
    </Sheet>
  );
}
