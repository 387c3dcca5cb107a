// A phone's own navigation looks after the screens that are covered.
export const STACK_PRESENTATION = "card";
export const screenLayout = undefined;
