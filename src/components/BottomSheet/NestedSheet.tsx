import type { ComponentProps, ReactElement } from 'react';

import { SheetLayer } from './SheetLayer';
import { SlidingModal } from './SlidingModal';

/**
 * A sheet that is drawn in another one's native modal. On iOS, React Native dismisses an unmounted
 * modal through the modal's own view controller. If that is presenting a second modal, UIKit
 * dismisses only the second, and the first stays on screen and blocks every touch.
 */
export function NestedSheet(props: ComponentProps<typeof SheetLayer>): ReactElement {
  return (
    <SlidingModal
      role="dialog"
      aria-label={props.title}
      coverScreen={false}
      isVisible={props.visible}
    >
      <SheetLayer {...props} />
    </SlidingModal>
  );
}
