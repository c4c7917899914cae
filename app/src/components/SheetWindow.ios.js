import lists from '@react-native/virtualized-lists';
import { useLayoutEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { layout } from './layout';

/**
 * Not a Modal, which on iOS is a view controller. One may not open while another is closing, and one that is
 * closed with a second above it stays behind, unseen, and takes every touch.
 */
export function SheetWindow({ children }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // As in a Modal, neither a list nor a touch in here belongs to the page's own list.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View collapsable={false} onStartShouldSetResponder={() => true} style={layout.fill}>
        <lists.VirtualizedListContextResetter>
          <ScrollView.Context value={null}>{children}</ScrollView.Context>
        </lists.VirtualizedListContextResetter>
      </View>
    </FullWindowOverlay>
  );
}
