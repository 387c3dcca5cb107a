// On a phone, what is drawn last is in front.
export { Fragment as default } from "react";
