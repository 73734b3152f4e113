import { lightPalette, space, typeScale } from '@/ui';

type HexColor = `#${string}`;

const { color, gradient } = lightPalette;

/** Widgets use the hero's gradient, which is legible on any wallpaper, in both themes. */
export const widgetTheme = {
  gradientStart: gradient.hero[0] as HexColor,
  gradientEnd: gradient.hero.at(-1) as HexColor,
  textColor: color.onHero as HexColor,
  detailColor: color.onHeroSoft as HexColor,
  eyebrowColor: color.heroGold as HexColor,
  captionSize: typeScale.caption.fontSize,
  rowSize: typeScale.body.fontSize,
  titleSize: typeScale.heading.fontSize,
  valueSize: typeScale.display.fontSize,
  spacing: space.lg,
};
