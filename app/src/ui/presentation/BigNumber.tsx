import { useWindowDimensions } from 'react-native';

import { fonts, type Tone } from '~common/theme';

import { Text } from './Text';

const fontSizes = { row: 30, tile: 42, hero: 48 };

/** Below this window width the font scales down, so that "−18.5 °C" fits a half-width tile. */
const fullSizeWidth = 390;

interface BigNumberProps {
  /** Already formatted, such as "£67.94" or "−0.5". */
  value: string;
  unit?: string;
  size?: keyof typeof fontSizes;
  tone?: Tone;
}

export function BigNumber({ value, unit, size = 'tile', tone = 'info' }: BigNumberProps) {
  const [whole, fraction] = value.split('.');
  const widthScale = Math.min(useWindowDimensions().width / fullSizeWidth, 1);
  const fontSize = Math.floor(fontSizes[size] * widthScale);
  const part = (scale: number, fontFamily: string = fonts.bold) => ({
    tone,
    maxFontSizeMultiplier: 1.2,
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: fontSize * 1.15 },
  });

  return (
    <Text {...part(1)} numberOfLines={1} adjustsFontSizeToFit>
      {whole}
      {fraction !== undefined && <Text {...part(0.55)}>.{fraction}</Text>}
      {unit !== undefined && <Text {...part(0.42, fonts.regular)}> {unit}</Text>}
    </Text>
  );
}
