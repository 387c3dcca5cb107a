// The sheet rises above the keyboard only for its own kind of input.
export { BottomSheetTextInput as default } from "@gorhom/bottom-sheet";
