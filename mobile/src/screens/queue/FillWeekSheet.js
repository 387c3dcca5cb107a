import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import { useRoom } from "../../components/layout/useRoom";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import { unique } from "../../domain/collections";
import { proposeWeek, replaceProposal, skipProposal } from "../../domain/weekProposal";
import { countOf } from "../../domain/wording";
import { selectHousehold, selectUsualServings } from "../../store/household";
import { acceptProposals, selectListingsWithoutDay, selectQueuedListings } from "../../store/queue";
import ServingSegments from "../shared/ServingSegments";
import { useChanges } from "../shared/useChanges";
import NoMoreMains from "./NoMoreMains";
import ProposalLine from "./ProposalLine";

const COMMON_SIZES = [2, 4, 6, 8];

export default function FillWeekSheet({ weekdays }) {
  const close = useClose();
  const { isCramped } = useRoom();
  const changes = useChanges();
  const household = useSelector(selectHousehold);
  const planned = useSelector(selectQueuedListings);
  const waiting = useSelector(selectListingsWithoutDay);
  const usualServings = useSelector(selectUsualServings);
  const [servings, setServings] = useState(usualServings);
  const sizes = unique([...COMMON_SIZES, usualServings]).sort((a, b) => a - b);
  const [proposals, setProposals] = useState(() =>
    proposeWeek(household, { planned, waiting, weekdays }),
  );
  const [hasRunOut, setRunOut] = useState(proposals.length < weekdays.length);
  const [passedOver, setPassedOver] = useState([]);

  function replace({ weekday, listing }) {
    const passed = [...passedOver, listing];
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
    changes.save(acceptProposals(proposals, servings), `Added ${dinners} to your queue`);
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
                glyph={RefreshCw}
                look="bare"
                tone="green"
                onPress={() => replace(proposal)}
              />
              <RoundButton
                label={`Skip ${proposal.weekday}`}
                glyph={X}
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
