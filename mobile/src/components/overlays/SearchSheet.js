import { withCommas } from "@arrowroot/recipe-rules/wording";
import { useState } from "react";
import SearchBox from "../inputs/SearchBox";
import SheetInput from "../inputs/SheetInput";
import Card from "../layout/Card";
import Text from "../Text";
import Sheet from "./Sheet";

const MOST_SHOWN = 60;

/** A sheet that lists what `find(query)` gives for the text typed into it. */
export default function SearchSheet({ searchLabel, find, renderMatch, ...props }) {
  const [query, setQuery] = useState("");
  const matches = find(query);
  const hidden = matches.length - MOST_SHOWN;
  return (
    <Sheet tall {...props}>
      <SearchBox as={SheetInput} label={searchLabel} value={query} onChangeText={setQuery} />
      {matches.length > 0 && <Card>{matches.slice(0, MOST_SHOWN).map(renderMatch)}</Card>}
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
