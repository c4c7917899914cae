import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { layout } from './layout';

/** Fills its parent, less whatever the keyboard covers. The keyboard may cover the last `spare` points. */
export function AboveKeyboard({ spare = 0, style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measure((x, y, width, height, pageX, pageY) => setTop(pageY));

  // A screen is laid out while it is still moving into place, so it is measured again when a field is focused.
  return (
    <View ref={frame} onLayout={measure} onFocus={measure} style={[layout.fill, style]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - spare} style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
