/** A regular expression put together from parts. Unless told otherwise, it ignores case. */
export const pattern = (source, flags = "i") => new RegExp(source, flags);
