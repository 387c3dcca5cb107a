// A phone's own navigation looks after the screens that are covered.
export { Fragment as default } from "react";

export const STACK_PRESENTATION = "card";
