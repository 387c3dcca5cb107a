import { domProps } from "./domProps";

/** The service worker does the caching that expo-image does on a phone. */
export default function Picture({ source, recyclingKey, ...props }) {
  return (
    <img
      key={recyclingKey}
      alt=""
      draggable={false}
      decoding="async"
      src={source.uri ?? source}
      {...domProps("picture", props)}
    />
  );
}
