import { DefaultTheme as NavigationDefaults } from '@react-navigation/native';
// Paper's Babel plugin does not know the name MD3LightTheme, and would bundle all of Paper for it.
import { DefaultTheme as PaperDefaults } from 'react-native-paper';

export const colours = {
  navy: '#1E3A5F',
  night: '#14283F',
  // Gold passes as text or icon only on navy. On a light ground, use goldText.
  gold: '#D4A017',
  goldText: '#8B690F',
  goldFill: '#FFF9E8',

  page: '#F0F2F5',
  card: '#FFFFFF',
  tint: '#EBF0FA',
  band: '#E8EDF5',
  chip: '#E0E7EF',

  strong: '#1A1A1A',
  body: '#333333',
  quiet: '#666666',
  onNavy: '#FFFFFF',
  quietOnNavy: '#C7D3E3',

  divider: '#E2E8F0',
  outline: '#788EA1',

  good: '#2E7D32',
  goodFill: '#E8F5E9',
  waiting: '#B45200',
  waitingFill: '#FFF3E0',
  bad: '#C62828',
  badFill: '#FFEBEE',

  hover: 'rgba(30, 90, 190, 0.04)',
  pressed: 'rgba(30, 58, 95, 0.14)',
  hoverOnNavy: 'rgba(255, 255, 255, 0.1)',
  pressedOnNavy: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(12, 24, 41, 0.55)',
  clear: 'transparent',

  tiles: ['#1E3A5F', '#1E874B', '#8E44AD', '#B2621A', '#287CB4', '#C0392B', '#12866F'],
};

const tone = (colour, fill) => ({ colour, ink: colours[colour], fill, edge: `${colours[colour]}33` });

/** Colours that go together, for pills, banners and icon tiles. `colour` is the name of `ink`. */
export const tones = {
  info: tone('navy', colours.tint),
  good: tone('good', colours.goodFill),
  waiting: tone('waiting', colours.waitingFill),
  bad: tone('bad', colours.badFill),
  gold: tone('goldText', colours.goldFill),
  quiet: tone('quiet', colours.page),
};

export const type = {
  price: { fontSize: 36, lineHeight: 44, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  cardTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  // Safari zooms the page when a focused input's text is under 16.
  input: { fontSize: 16, fontWeight: '400' },
  message: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  band: { fontSize: 12, lineHeight: 17, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
  pill: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
};

export const radius = { small: 8, input: 10, pill: 12, card: 14, bubble: 18, sheet: 20, round: 999 };

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
  card: 14,
  touch: 44,
  control: 48,
  fab: 56,
  tabBar: 64,
  dialog: 480,
  readable: 720,
  wide: 900,
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(30, 58, 95, 0.1)' },
  raised: { boxShadow: '0 6px 20px rgba(12, 24, 41, 0.26)' },
  focused: { boxShadow: `0 0 0 1px ${colours.navy}, 0 0 0 4px ${tones.info.edge}` },
  invalid: { boxShadow: `0 0 0 1px ${colours.bad}, 0 0 0 4px ${tones.bad.edge}` },
};

export const paperTheme = {
  ...PaperDefaults,
  colors: {
    ...PaperDefaults.colors,
    primary: colours.navy,
    onPrimary: colours.onNavy,
    primaryContainer: colours.tint,
    onPrimaryContainer: colours.navy,
    secondary: colours.goldText,
    secondaryContainer: colours.chip,
    onSecondaryContainer: colours.navy,
    background: colours.page,
    onBackground: colours.strong,
    surface: colours.card,
    onSurface: colours.strong,
    surfaceVariant: colours.band,
    onSurfaceVariant: colours.quiet,
    outline: colours.outline,
    outlineVariant: colours.divider,
    error: colours.bad,
    errorContainer: colours.badFill,
    inverseSurface: colours.navy,
    inverseOnSurface: colours.onNavy,
    inversePrimary: colours.gold,
    backdrop: colours.scrim,
    elevation: {
      level0: colours.clear,
      level1: colours.card,
      level2: colours.card,
      level3: colours.card,
      level4: colours.card,
      level5: colours.card,
    },
  },
};

export const navigationTheme = {
  ...NavigationDefaults,
  colors: {
    primary: colours.navy,
    background: colours.page,
    card: colours.card,
    text: colours.strong,
    border: colours.divider,
    notification: colours.bad,
  },
};
