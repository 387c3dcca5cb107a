import { groupBy } from "@arrowroot/recipe-rules/collections";
import { withCommas } from "@arrowroot/recipe-rules/wording";
import { useState } from "react";
import SearchBox from "../inputs/SearchBox";
import SheetInput from "../inputs/SheetInput";
import Card from "../layout/Card";
import Labeled from "../layout/Labeled";
import Text from "../Text";
import Sheet from "./Sheet";

const MOST_SHOWN = 60;

/**
 * A sheet that lists what `find(query)` gives for the text typed into it. Until something is typed,
 * `headingOf(match)` may group the list.
 */
export default function SearchSheet({ searchLabel, find, renderMatch, headingOf, ...props }) {
  const [query, setQuery] = useState("");
  const matches = find(query);
  const hidden = matches.length - MOST_SHOWN;
  const groups = groupBy(
    matches.slice(0, MOST_SHOWN),
    (match) => !query.trim() && headingOf?.(match),
  );
  return (
    <Sheet tall {...props}>
      <SearchBox as={SheetInput} label={searchLabel} value={query} onChangeText={setQuery} />
      {[...groups].map(([heading, members]) => {
        const card = <Card key="matches">{members.map(renderMatch)}</Card>;
        return groups.size > 1 ? (
          <Labeled key={heading} label={heading}>
            {card}
          </Labeled>
        ) : (
          card
        );
      })}
      {(matches.length === 0 || hidden > 0) && (
        <Text type="detail" tone="quiet" centered>
          {hidden > 0
            ? `Search to reach ${withCommas(hidden)} more.`
            : "Nothing matches. Try fewer letters."}
        </Text>
      )}
    </Sheet>
  );
}
