import { Pressable, StyleSheet, View } from 'react-native';
import { colours } from '../theme';
import { onToggleKey } from './toggleKeys';

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** Anything that can be pressed. It darkens under a finger or pointer, or lightens when `onNavy`. */
export function Tappable({ role = 'button', label, onNavy, style, children, ...rest }) {
  const wash = (pressed) => ({
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
    backgroundColor: colours[`${pressed ? 'pressed' : 'hover'}${onNavy ? 'OnNavy' : ''}`],
  });

  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={TOGGLES.includes(role) ? onToggleKey : undefined}
      style={style}
      {...rest}
    >
      {({ pressed, hovered }) => (
        <>
          {(pressed || hovered) && !rest.disabled && <View style={[styles.wash, wash(pressed)]} />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
