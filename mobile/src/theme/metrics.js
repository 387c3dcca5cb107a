export const SPACE = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32 };

export const RADIUS = { control: 12, card: 16, dialog: 24, sheet: 32, pill: 999 };

export const TOUCH_TARGET = 44;

export const TOP_BAR_HEIGHT = 68;

export const ICON_STROKE = 2.3;

export const FLOATING_TABS = { height: 66, lift: 12 };

export const WIDTH = { cramped: 360, readable: 680, wide: 1120, tablet: 720 };

/** A centered column with the page's gutters. */
export const column = (maxWidth = WIDTH.readable) => ({
  width: "100%",
  maxWidth,
  alignSelf: "center",
  paddingHorizontal: SPACE.md,
});

export const row = (gap) => ({ flexDirection: "row", alignItems: "center", gap });

export const CENTERED = { alignItems: "center", justifyContent: "center" };

export const FILL_PARENT = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 };

export const disc = (size) => ({ width: size, height: size, borderRadius: size / 2, ...CENTERED });
