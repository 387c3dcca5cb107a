import { useState } from "react";
import { useSelector } from "react-redux";
import { REMOVED_TITLE } from "../../domain/recipeChanges";
import { selectSeen } from "../../store/recipeChanges";
import NotFoundScreen from "../shared/NotFoundScreen";
import NoteEditor from "./NoteEditor";

export default function NoteScreen({ route }) {
  const { id } = route.params;
  // Held from the start, so that an update which removes the recipe cannot take the typing with it.
  const [seen] = useState(useSelector((state) => selectSeen(state, id)));
  return seen ? (
    <NoteEditor recipeId={id} seen={seen} />
  ) : (
    <NotFoundScreen message={REMOVED_TITLE} />
  );
}
