/** A phone draws the navigator's own view of the tabs. */
export default function TabsLayout({ children }) {
  return children;
}
