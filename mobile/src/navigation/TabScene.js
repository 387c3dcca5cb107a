import { useIsFocused } from "@react-navigation/native";
import { startTransition, useEffect, useState } from "react";
import Scene from "./Scene";

// The first screen and its pictures go first; then one tab after another.
const HEAD_START_MS = 800;
const MS_BETWEEN_TABS = 400;

/** A tab that is not showing is built in the background, in slices that give way to any tap. */
export default function TabScene({ place, children }) {
  const isFocused = useIsFocused();
  const [isBuilt, setBuilt] = useState(isFocused);
  if (isFocused && !isBuilt) setBuilt(true);

  useEffect(() => {
    const build = () => startTransition(() => setBuilt(true));
    const timer = setTimeout(build, HEAD_START_MS + place * MS_BETWEEN_TABS);
    return () => clearTimeout(timer);
  }, [place]);

  return <Scene>{isBuilt && children}</Scene>;
}
