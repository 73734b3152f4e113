import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg, Text as SvgText } from 'react-native-svg';
import { art, Column, fonts, Row, Text, typeScale } from '@/ui';

const VIEW_BOX_WIDTH = 300;
const MARKER_RADIUS = 11;
// Letters, because the steps under a diagram are numbered.
const MARKER_LETTERS = 'ABCD';

interface Point {
  x: number;
  y: number;
}

interface DiagramLabelProps extends Point {
  color?: string;
  children: string;
}

/** Text centred on `x` and `y`. */
export function DiagramLabel({ x, y, color = art.marble, children }: DiagramLabelProps): ReactNode {
  const { fontSize } = typeScale.label;
  return (
    <SvgText
      x={x}
      y={y + fontSize * 0.35}
      fill={color}
      fontFamily={fonts.strong}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {children}
    </SvgText>
  );
}

/** Marks the point that the diagram's `legend[index]` describes. */
export function Marker({ x, y, index }: Point & { index: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={art.gold} />
      <DiagramLabel x={x} y={y} color={art.kiswah}>
        {MARKER_LETTERS.charAt(index)}
      </DiagramLabel>
    </>
  );
}

interface DiagramProps {
  /** The text alternative for screen readers. */
  description: string;
  /** Height of the view box, which is 300 wide. */
  height: number;
  legend?: string[];
  caption?: string;
  children: ReactNode;
}

/** A full-width SVG figure for use on a hero. */
export function Diagram({
  description,
  height,
  legend,
  caption,
  children,
}: DiagramProps): ReactNode {
  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ aspectRatio: VIEW_BOX_WIDTH / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}>
          {children}
        </Svg>
      </View>
      {legend && (
        <Row gap="sm" wrap>
          {legend.map((label, index) => (
            <Row key={label} gap="sm" style={styles.legendItem}>
              <View aria-hidden>
                <Svg width={MARKER_RADIUS * 2} height={MARKER_RADIUS * 2}>
                  <Marker x={MARKER_RADIUS} y={MARKER_RADIUS} index={index} />
                </Svg>
              </View>
              <Text variant="detail" color="onHero" grow>
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {caption ? (
        <Text variant="detail" color="onHeroSoft" center>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ legendItem: { flexGrow: 1, flexBasis: 140 } });
