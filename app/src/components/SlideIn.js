import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** A view that rises a short way into place when it first appears. */
export function SlideIn({ style, ...rest }) {
  const [translateY] = useState(() => new Animated.Value(24));

  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
