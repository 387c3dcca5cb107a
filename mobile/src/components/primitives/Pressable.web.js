import { domProps } from "./domProps";

/** A real button whatever its role, so that the browser sees to keys, focus and looking pressed. */
export default function Pressable({ onPress, onPressIn, onPressOut, ...props }) {
  return (
    <button
      type="button"
      aria-disabled={props.disabled || undefined}
      onClick={onPress}
      onPointerDown={onPressIn}
      onPointerUp={onPressOut}
      onPointerLeave={onPressOut}
      {...domProps("view", props)}
    />
  );
}
