import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";

export const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

const [regular, semibold, bold, heavy] = Object.keys(FONT_FILES);

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TYPE = {
  title: face(heavy, 28, 34),
  recipeTitle: face(heavy, 26, 31),
  cookingStep: face(semibold, 24, 33),
  cookingStepSmall: face(semibold, 21, 29),
  cookingLine: face(regular, 20, 26),
  section: face(heavy, 20, 26),
  subtitle: face(bold, 18, 23),
  body: face(regular, 16, 23),
  bodyBold: face(bold, 16, 23),
  cardTitle: face(bold, 15, 20),
  label: face(semibold, 15, 20),
  chip: face(semibold, 14, 19),
  detail: face(regular, 14, 20),
  small: face(regular, 13, 18),
  smallBold: face(bold, 13, 18),
  caption: face(regular, 12, 16),
  eyebrow: { ...face(heavy, 12, 16), letterSpacing: 0.6, textTransform: "uppercase" },
  badge: face(bold, 11, 15),
};
