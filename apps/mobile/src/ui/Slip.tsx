import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useColors } from './theme';

/** A sheet of paper on the ground. `bare` leaves out the padding. */
export function Slip({ bare, style, ...rest }: ViewProps & { bare?: boolean }): ReactNode {
  const colors = useColors();
  const paper = { backgroundColor: colors.paper, borderColor: colors.rule };
  return <View {...rest} style={[styles.slip, paper, !bare && styles.padded, style]} />;
}

/** A dashed rule. A phone dashes only a whole border, so there this shows the top edge of one. */
export function Perforation({ strong }: { strong?: boolean }): ReactNode {
  const colors = useColors();
  const ink = { borderColor: strong ? colors.edge : colors.rule };
  if (Platform.OS === 'web') return <View style={[styles.dashedTop, ink]} />;
  return (
    <View style={styles.perforation}>
      <View style={[styles.dashes, ink]} />
    </View>
  );
}

/** Rows on one slip, parted by dashed rules. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <Slip bare>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Perforation />}
          {child}
        </Fragment>
      ))}
    </Slip>
  );
}

/** One row of a slip that a long list draws piece by piece. */
export function SlipPiece({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const paper = { backgroundColor: colors.paper, borderColor: colors.rule };
  return (
    <View style={[styles.piece, paper, first && styles.first, last && styles.last]}>
      {!first && <Perforation />}
      {children}
    </View>
  );
}

/** Something that a person holds: a slip with a tear line between its children and its `tear`. */
export function Stub({ children, tear, ...rest }: ViewProps & { tear: ReactNode }): ReactNode {
  const colors = useColors();
  const bite = [styles.bite, { backgroundColor: colors.ground, borderColor: colors.rule }];
  return (
    <Slip bare {...rest}>
      <View style={styles.padded}>{children}</View>
      <View style={styles.tearLine}>
        <View style={styles.notch}>
          <View style={[bite, { marginLeft: -NOTCH }]} />
        </View>
        <View style={styles.between}>
          <Perforation strong />
        </View>
        <View style={styles.notch}>
          <View style={bite} />
        </View>
      </View>
      <View style={styles.padded}>{tear}</View>
    </Slip>
  );
}

const NOTCH = 10;

const styles = StyleSheet.create({
  slip: { borderWidth: 1, borderRadius: RADIUS },
  piece: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  padded: { padding: SPACE.l, gap: SPACE.m },
  dashedTop: { borderTopWidth: 1, borderStyle: 'dashed', alignSelf: 'stretch' },
  perforation: { height: 1, overflow: 'hidden', alignSelf: 'stretch' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed' },
  tearLine: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -1, marginVertical: -NOTCH },
  between: { flex: 1, paddingHorizontal: SPACE.xs },
  notch: { width: NOTCH, height: 2 * NOTCH, overflow: 'hidden' },
  bite: { width: 2 * NOTCH, height: 2 * NOTCH, borderRadius: NOTCH, borderWidth: 1 },
});
