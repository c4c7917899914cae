import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { layout } from './layout';

/** Fills its parent, less whatever the keyboard covers, under a header of any height. */
export function AboveKeyboard({ style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measure((x, y, width, height, pageX, pageY) => setTop(pageY));

  return (
    <View ref={frame} onLayout={measure} style={[layout.fill, style]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
