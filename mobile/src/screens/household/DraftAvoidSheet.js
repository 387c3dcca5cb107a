import { useState } from "react";
import AvoidSheet from "../shared/household/AvoidSheet";

/** For a diet that is not yet saved. A sheet keeps the props it opened with, so it holds a copy. */
export default function DraftAvoidSheet({ initialDiet, onChange }) {
  const [diet, setDiet] = useState(initialDiet);

  function change(changed) {
    setDiet(changed);
    onChange(changed);
  }

  return <AvoidSheet diet={diet} onChange={change} />;
}
