import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, shadows, space } from '../theme';
import { IconButton } from './IconButton';
import { SheetWindow } from './SheetWindow';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { useWide } from './useWide';

/** Draws a Sheet, or a question. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  top,
  footer,
  rows,
  fill,
  covered,
  overlays,
  children,
}) {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const shape = wide ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }];
  const edges = { paddingTop: insets.top + space.xxl, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <SheetWindow label={title} covered={covered} onClose={onClose}>
      {/* Keyboards and screen readers have the Close button, so the scrim takes no focus. */}
      <Pressable
        aria-hidden
        tabIndex={null}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View style={[styles.stage, wide && styles.centred, edges]}>
          <SlideIn onAccessibilityEscape={onClose} style={[styles.panel, shape, fill && styles.tall]}>
            <View style={styles.heading}>
              <View style={styles.titles}>
                <Text heading variant="headline" numberOfLines={4}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text colour="quiet" numberOfLines={3}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" colour="quiet" onPress={onClose} />
            </View>
            {top ? <View style={styles.top}>{top}</View> : null}
            {fill ? (
              <View style={styles.filled}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={rows ? undefined : 0}
                style={styles.scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={rows ? styles.rows : styles.padded}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
      {overlays}
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.scrim, cursor: 'auto' },
  window: { flex: 1, pointerEvents: 'box-none' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colours.card,
    ...shadows.raised,
  },
  sheet: { maxWidth: space.readable, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { maxWidth: space.dialog, borderRadius: radius.sheet },
  tall: { height: 640 },
  heading: { flexDirection: 'row', padding: space.sm, paddingLeft: space.lg, paddingBottom: space.xs },
  titles: { flex: 1, gap: 2, paddingTop: 10, paddingBottom: space.xs },
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  scroller: { outlineOffset: -2 },
  filled: { flex: 1 },
  rows: { paddingBottom: space.md },
  padded: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
