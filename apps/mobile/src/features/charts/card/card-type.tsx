import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { ColorName } from '@salon/frontend/palette';
import { createContext, type ReactNode, use } from 'react';
import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';

export interface CardType {
  stylist: CardLanguage;
  customer: CardLanguage;
  /** What every size on the card is multiplied by. */
  scale: number;
}

export const CardTypeContext = createContext<CardType>({ stylist: 'en', customer: 'en', scale: 1 });

/** In points at scale 1, and the least that a crowded card goes down to. */
const SIZES = {
  large: { points: 25, least: 15, fontWeight: '800' },
  medium: { points: 19, least: 12, fontWeight: '700' },
  note: { points: 18, least: 11, fontWeight: '400' },
  small: { points: 13, least: 10, fontWeight: '400' },
} as const;

interface WordsProps {
  size: keyof typeof SIZES;
  /** Chinese and Japanese share characters, but not their shapes. */
  language?: CardLanguage;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

export function Words({ size, language, color, style, children }: WordsProps): ReactNode {
  const { scale } = use(CardTypeContext);
  const { points, least, fontWeight } = SIZES[size];
  const fontSize = Math.max(least, Math.round(points * scale));
  return (
    <Text
      color={color}
      // The card already takes the largest type that fits the screen.
      allowFontScaling={false}
      accessibilityLanguage={language}
      {...{ lang: language }}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2), fontWeight }, style]}
    >
      {children}
    </Text>
  );
}

interface PairProps {
  size: 'large' | 'medium' | 'small';
  words: (language: CardLanguage) => string;
  color?: ColorName;
  center?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The stylist's language, with the customer's small beneath where it reads differently. */
export function Pair({ size, words, color, center, style }: PairProps): ReactNode {
  const { stylist, customer } = use(CardTypeContext);
  const align = center && ({ textAlign: 'center' } as const);
  return (
    <View style={[{ flexShrink: 1 }, style]}>
      <Words size={size} language={stylist} color={color} style={align}>
        {words(stylist)}
      </Words>
      {words(customer) !== words(stylist) && (
        <Words size="small" language={customer} color={color ?? 'inkSoft'} style={align}>
          {words(customer)}
        </Words>
      )}
    </View>
  );
}
