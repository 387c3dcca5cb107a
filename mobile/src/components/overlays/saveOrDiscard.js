import PencilLine from "@lucide/icons/icons/pencil-line";

export const SAVE_OR_DISCARD = {
  icon: PencilLine,
  title: "Save your changes?",
  message: "What you typed has not been saved yet.",
  yes: "Save",
  no: "Discard",
};
