import { describeCake, type Cake } from '@cake-market/contract';
import {
  CANVAS_SIZE,
  createSketch,
  isSameNode,
  type MessageLayout,
  type SvgNode,
} from '@cake-market/sketch';
import { createElement, memo, useId, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { getSvgComponent } from './svgComponents';
import { SERIF } from './theme';

/** Below this `size`, in points, fine detail is omitted. */
const MIN_DETAILED_SIZE = 120;

const Stop = getSvgComponent('stop');

// Compared by value, so that an edit re-renders only the elements that it changes.
const SvgElement = memo(
  function SvgElement({ node }: { node: SvgNode }): ReactNode {
    // A gradient reads the props of its direct children, so they must be `Stop` elements.
    const children = node.tag.endsWith('Gradient')
      ? node.children.map((stop, index) => <Stop key={index} {...stop.attributes} />)
      : renderNodes(node.children);
    return createElement(getSvgComponent(node.tag), node.attributes, ...children);
  },
  (previous, next) => isSameNode(previous.node, next.node),
);

function renderNodes(nodes: SvgNode[]): ReactNode[] {
  return nodes.map((node, index) => {
    // On iOS a reused element keeps its matrix when `transform` is removed, so it must remount.
    const key = 'transform' in node.attributes ? `${index}-transformed` : index;
    return <SvgElement key={key} node={node} />;
  });
}

/**
 * Uses native text, because on Android react-native-svg draws text one glyph at a time, which
 * breaks the shaping of Urdu and Indic scripts.
 */
function Message({ layout, scale }: { layout: MessageLayout; scale: number }): ReactNode {
  const { lines, top, width, fontSize, lineHeight, color } = layout;
  const lineStyle = { color, fontSize: fontSize * scale };
  return (
    <View aria-hidden style={[styles.message, { top: top * scale, width: width * scale }]}>
      {lines.map((line, index) => (
        // The box is three lines high, so that tall scripts are centered and not clipped.
        <View
          key={index}
          style={[
            styles.lineBox,
            { top: (index - 1) * lineHeight * scale, height: 3 * lineHeight * scale },
          ]}
        >
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.line, lineStyle]}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface CakeSketchProps {
  cake: Cake;
  /** Side length in points. Without it the sketch fills its parent's width. */
  size?: number;
  /** Accessible name. Defaults to a description of `cake`. */
  label?: string;
}

export function CakeSketch({ cake, size, label }: CakeSketchProps): ReactNode {
  const idPrefix = useId();
  const [measuredSize, setMeasuredSize] = useState(size ?? 0);
  const isThumbnail = size !== undefined && size < MIN_DETAILED_SIZE;
  const { drawing, message } = useMemo(() => {
    const sketch = createSketch(cake, { idPrefix, isThumbnail });
    return { drawing: renderNodes(sketch.nodes), message: sketch.message };
  }, [cake, idPrefix, isThumbnail]);
  const scale = (size ?? measuredSize) / CANVAS_SIZE;
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? describeCake(cake)}
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout.width)}
      style={[styles.canvas, { width: size ?? '100%', height: size }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {drawing}
      </Svg>
      {message && scale > 0 && <Message layout={message} scale={scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { aspectRatio: 1 },
  message: { position: 'absolute', alignSelf: 'center' },
  lineBox: { position: 'absolute', width: '100%', justifyContent: 'center' },
  line: { fontFamily: SERIF, textAlign: 'center' },
});
