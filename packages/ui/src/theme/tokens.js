export const SPACE = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16 };

/** The smallest side of anything that can be tapped. */
export const TAP_SIZE = 44;

/** Keeps content readable on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 680, alignSelf: "center" };

export const TYPE = {
  display: { fontSize: 32, fontWeight: "700" },
  headline: { fontSize: 24, fontWeight: "700" },
  title: { fontSize: 20, fontWeight: "600" },
  section: { fontSize: 18, fontWeight: "600" },
  label: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 16 },
  smallLabel: { fontSize: 14, fontWeight: "600" },
  small: { fontSize: 14 },
  tag: { fontSize: 12, fontWeight: "600" },
  caption: { fontSize: 12, fontWeight: "500" },
};

// Each `ink` keeps a contrast of 4.5 on its own `tint` and on the page.
export const LOOKS = {
  light: {
    scheme: "light",
    colors: {
      page: "#FFFFFF",
      surface: "#FFFFFF",
      raised: "#FFFFFF",
      band: "#F3F4F6",
      bar: "#F3F4F6",
      text: "#161E29",
      second: "#4B5563",
      accent: "#2563EB",
      onSolid: "#FFFFFF",
      success: "#047857",
      warning: "#B45309",
      danger: "#B91C1C",
      outline: "#E5E7EB",
      inputOutline: "#848B98",
      scrim: "rgba(0, 0, 0, 0.5)",
      shadow: "rgba(0, 0, 0, 0.2)",
    },
    tones: {
      accent: { ink: "#1D4ED8", tint: "#D9E9FF" },
      success: { ink: "#047857", tint: "#DCFAEA" },
      warning: { ink: "#B45309", tint: "#FFF7DD" },
      danger: { ink: "#B91C1C", tint: "#FEE7E7" },
      neutral: { ink: "#4B5563", tint: "#F3F4F6" },
    },
  },
  dark: {
    scheme: "dark",
    colors: {
      page: "#121212",
      surface: "#1E1E1E",
      raised: "#292929",
      band: "#1E1E1E",
      bar: "#292929",
      text: "#E0E0E0",
      second: "#BDBDBD",
      accent: "#8AB4F8",
      onSolid: "#121212",
      success: "#69F0AE",
      warning: "#FFC107",
      danger: "#EF9A9A",
      outline: "#333333",
      inputOutline: "#757575",
      scrim: "rgba(0, 0, 0, 0.7)",
      shadow: "rgba(0, 0, 0, 0.6)",
    },
    tones: {
      accent: { ink: "#8AB4F8", tint: "#2C3E50" },
      success: { ink: "#69F0AE", tint: "#173B2B" },
      warning: { ink: "#FFC107", tint: "#3D3110" },
      danger: { ink: "#EF9A9A", tint: "#442323" },
      neutral: { ink: "#BDBDBD", tint: "#333333" },
    },
  },
};
