import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

export type VirtualListHandle<T> = FlashListRef<T>;

// FlashList's default keeps the scroll position, which hides rows inserted at the top.
const SCROLL_ANCHORING = {disabled: true};

const VirtualList = <T,>(
  props: FlashListProps<T> & {ref?: Ref<VirtualListHandle<T>>},
): ReactElement => (
  <FlashList
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={SCROLL_ANCHORING}
    {...props}
  />
);

export default VirtualList;
