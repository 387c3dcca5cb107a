import { PublishError } from "../PublishError.js";

/** The name of a recipe's page in the published folder. It outlasts every version. */
export const pageNameOf = (id) => `recipes/${id}.html`;

export const pageAddressOf = (id) => `/catalog/${pageNameOf(id)}`;

export function originOf(typed) {
  if (/^https?:\/\/[^/?#]+\/*$/i.test(typed) && URL.canParse(typed)) return new URL(typed).origin;
  throw new PublishError(`'${typed}' is no origin. Give one like https://recipes.example.com.`);
}
