/** Every colour, size and radius of the app. Text colours keep a contrast of 4.5 on their grounds. */

const light = {
  brand: "#0069B4",
  destructive: "#D92D20",
  screen: "#FFFFFF",
  card: "#F7F9FC",
  groupedScreen: "#F2F2F7",
  group: "#FFFFFF",
  tabBar: "#F2F2F7",
  border: "#E5E7EB",
  outline: "#858C99",
  paper: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.5)",
  /** For text. */
  ink: {
    text: "#111827",
    muted: "#5F6673",
    onBrand: "#FFFFFF",
    onPaper: "#0069B4",
    neutral: "#4B5563",
    brand: "#0069B4",
    good: "#046C4E",
    caution: "#8A4B08",
    bad: "#B91C1C",
  },
  /** For bars and borders. */
  fill: {
    neutral: "#9CA3AF",
    brand: "#0069B4",
    good: "#10B981",
    caution: "#F59E0B",
    bad: "#EF4444",
  },
  /** For the ground behind a tone's ink. */
  wash: {
    neutral: "#EEF1F5",
    brand: "#E8F2FA",
    good: "#E3F7EF",
    caution: "#FEF4E0",
    bad: "#FDECEC",
  },
  chart: { pictures: "#0069B4", fonts: "#8B5CF6", content: "#10B981", other: "#9CA3AF" },
};

export type Palette = typeof light;
export type Ink = keyof Palette["ink"];
export type Tone = keyof Palette["wash"];

const dark: Palette = {
  ...light,
  brand: "#2563EB",
  screen: "#000000",
  card: "#1C1C1E",
  groupedScreen: "#000000",
  group: "#1C1C1E",
  tabBar: "#1C1C1E",
  border: "#3A3A3C",
  outline: "#7C828D",
  scrim: "rgba(0, 0, 0, 0.7)",
  ink: {
    text: "#F9FAFB",
    muted: "#9CA3AF",
    onBrand: "#FFFFFF",
    onPaper: "#2563EB",
    neutral: "#D1D5DB",
    brand: "#7CB2FB",
    good: "#4ADEA9",
    caution: "#FBC55A",
    bad: "#FCA5A5",
  },
  fill: { ...light.fill, neutral: "#6B7280", brand: "#3B82F6" },
  wash: {
    neutral: "#2C2C2E",
    brand: "#11233F",
    good: "#0B2E23",
    caution: "#33250A",
    bad: "#3A1517",
  },
  chart: { pictures: "#3B82F6", fonts: "#A78BFA", content: "#10B981", other: "#6B7280" },
};

export const PALETTES = { light, dark };

export const FONTS = {
  medium: "Montserrat-500",
  semibold: "Montserrat-600",
  bold: "Montserrat-700",
};

export const RADIUS = { row: 12, card: 20, round: 999 };

export const SIZE = {
  line: 1,
  strongLine: 2,
  dot: 10,
  rowGap: 10,
  bar: 10,
  limitMark: 18,
  smallIcon: 16,
  icon: 22,
  heroIcon: 36,
  floatingButton: 40,
  target: 44,
  button: 52,
  row: 56,
  header: 60,
  tabBar: 60,
  hero: 66,
  swipeAction: 96,
  /** The narrowest that a column of text may get before its neighbour moves below it. */
  column: 112,
  dialog: 400,
  content: 680,
};

/** Bounds on what does not scroll, so that large type leaves room for what does. */
export const PINNED = { typeScale: 1.3, messageHeightShare: 0.35 };

export const OPACITY = { pressed: 0.6, disabled: 0.4 };
export const MOTION_MS = 250;
export const BLUR_INTENSITY = 70;

const SPACES = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export type Space = keyof typeof SPACES;

const TYPE = {
  figure: [32, FONTS.bold],
  title: [22, FONTS.bold],
  hero: [20, FONTS.semibold],
  heading: [18, FONTS.semibold],
  rowTitle: [16, FONTS.bold],
  value: [16, FONTS.semibold],
  label: [16, FONTS.medium],
  strong: [14, FONTS.semibold],
  body: [14, FONTS.medium],
  tag: [12, FONTS.semibold],
  caption: [12, FONTS.medium],
} as const;
export type TypeRole = keyof typeof TYPE;

export interface Metrics {
  space: Record<Space, number>;
  type: Record<TypeRole, { fontSize: number; lineHeight: number; fontFamily: string }>;
}

function scaledMetrics(spaceFactor: number, typeFactor: number): Metrics {
  const space = Object.entries(SPACES).map(([name, size]) => [
    name,
    Math.round(size * spaceFactor),
  ]);
  const type = Object.entries(TYPE).map(([role, [size, fontFamily]]) => {
    const fontSize = Math.round(size * typeFactor);
    return [role, { fontSize, lineHeight: Math.round(fontSize * 1.4), fontFamily }];
  });
  return { space: Object.fromEntries(space), type: Object.fromEntries(type) };
}

export const METRICS = { phone: scaledMetrics(1, 1), tablet: scaledMetrics(1.33, 1.2) };
export const TABLET_WIDTH = 700;
export const SIDE_MARGIN_SHARE = 0.05;
