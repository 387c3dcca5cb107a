import { useState } from "react";
import { useSelector } from "react-redux";
import { REMOVED_TITLE } from "../../domain/records/recipeSnapshot";
import { selectRecipeSnapshot } from "../../store/records/recipeChanges";
import NotFoundScreen from "../shared/routing/NotFoundScreen";
import NoteEditor from "./NoteEditor";

export default function NoteScreen({ route }) {
  const { id } = route.params;
  // Held from the start, so that an update which removes the recipe cannot take the typing with it.
  const [recipeSnapshot] = useState(useSelector((state) => selectRecipeSnapshot(state, id)));
  return recipeSnapshot ? (
    <NoteEditor recipeId={id} recipeSnapshot={recipeSnapshot} />
  ) : (
    <NotFoundScreen message={REMOVED_TITLE} />
  );
}
