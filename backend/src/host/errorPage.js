// What someone who followed a shared link is shown. It is made here, since nothing may be published.
import { noticePage } from "../publish/pages/noticePages.js";

const NOT_FOUND = noticePage({
  title: "No recipe here",
  description: "The link may be cut short. Ask for it again, or search in the app.",
});

const FAILED = noticePage({
  title: "This page can't be shown",
  description: "Try again in a moment.",
});

export const errorPage = (status) => (status === 404 ? NOT_FOUND : FAILED);
