import { KINDS } from "./recordKinds";

const REASONS = {
  full: "This device may be out of space.",
  limit: "It has reached its size limit. Back up, then delete some of it.",
  bug: "Something went wrong in Arrowroot itself.",
};

/** A write that did not happen. `reason` is "full", "limit" or "bug". */
export class SaveFailure extends Error {
  constructor(reason, kind, options) {
    super(`Couldn't save your ${KINDS[kind]?.label ?? "changes"}. ${REASONS[reason]}`, options);
    this.reason = reason;
  }
}
