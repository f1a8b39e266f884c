import { createElement, type ReactNode, type SVGProps } from 'react';

interface IconData {
  node: [tag: string, attributes: object][];
}

/** It keeps its size beside long text, and is drawn over the views before it. */
const AS_A_VIEW = { flexShrink: 0, position: 'relative' } as const;

/**
 * Takes the place of Lucide's `createLucideIcon` in the web build (metro.config.js). Lucide draws through
 * react-native-svg, which makes a component of every stroke.
 */
export default function createIcon({
  node,
}: IconData): (props: SVGProps<SVGSVGElement> & { size: number }) => ReactNode {
  const strokes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return ({ size, ...paint }) => (
    <svg
      aria-hidden="true"
      viewBox="0 0 24 24"
      width={size}
      height={size}
      stroke="currentColor"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={AS_A_VIEW}
      {...paint}
    >
      {strokes}
    </svg>
  );
}
