/** Publishing stopped for a reason outside the content. The message says what to do. */
export class PublishError extends Error {
  name = "PublishError";
}
