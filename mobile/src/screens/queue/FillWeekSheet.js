import { unique } from "@arrowroot/recipe-rules/collections";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import { proposeWeek, replaceProposal, skipProposal } from "../../domain/plan/weekProposal";
import { countOf } from "../../domain/wording";
import {
  acceptProposals,
  selectSummariesWithoutDay,
  selectQueuedSummaries,
} from "../../store/queue";
import { selectSuggestionFacts, selectUsualServings } from "../../store/suggestions";
import ServingSegments from "../shared/plan/ServingSegments";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import NoMoreMains from "./NoMoreMains";
import ProposalLine from "./ProposalLine";

const COMMON_SIZES = [2, 4, 6, 8];

export default function FillWeekSheet({ weekdays }) {
  const close = useClose();
  const { isCramped } = useBreakpoints();
  const saveWithToast = useSaveWithToast();
  const household = useSelector(selectSuggestionFacts);
  const planned = useSelector(selectQueuedSummaries);
  const waiting = useSelector(selectSummariesWithoutDay);
  const usualServings = useSelector(selectUsualServings);
  const [servings, setServings] = useState(usualServings);
  const sizes = unique([...COMMON_SIZES, usualServings]).sort((a, b) => a - b);
  const [proposals, setProposals] = useState(() =>
    proposeWeek(household, { planned, waiting, weekdays }),
  );
  const [hasRunOut, setRunOut] = useState(proposals.length < weekdays.length);
  const [passedOver, setPassedOver] = useState([]);

  function replace({ weekday, summary }) {
    const passed = [...passedOver, summary];
    const next = replaceProposal(household, { planned, proposals, weekday, passedOver: passed });
    setRunOut(next === null);
    // Once every main has been passed over, they come round again.
    setPassedOver(next ? passed : []);
    if (next) setProposals(next);
  }

  function skip({ weekday }) {
    if (proposals.length === 1) close();
    else setProposals(skipProposal(household, { planned, proposals, weekday }));
  }

  const dinners = countOf(proposals.length, "dinner");
  function accept() {
    close();
    saveWithToast(acceptProposals(proposals, servings), `Added ${dinners} to your queue`);
  }

  return (
    <Sheet
      title="Fill my week"
      subtitle="Mains that fit your household's diet"
      footer={
        proposals.length > 0 && <Button label={`Add ${dinners} to the queue`} onPress={accept} />
      }
    >
      <ServingSegments sizes={sizes} value={servings} onChange={setServings} />
      {hasRunOut && <NoMoreMains />}
      <Card>
        {proposals.map((proposal) => (
          <ProposalLine key={proposal.weekday} namesDay proposal={proposal}>
            <View style={{ flexDirection: isCramped ? "column" : "row" }}>
              <RoundButton
                label={`Replace ${proposal.weekday}'s dinner`}
                icon={RefreshCw}
                look="bare"
                tone="accent"
                repeatable
                onPress={() => replace(proposal)}
              />
              <RoundButton
                label={`Skip ${proposal.weekday}`}
                icon={X}
                look="bare"
                onPress={() => skip(proposal)}
              />
            </View>
          </ProposalLine>
        ))}
      </Card>
    </Sheet>
  );
}
