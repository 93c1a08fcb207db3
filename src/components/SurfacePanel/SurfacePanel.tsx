import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { styles } from './SurfacePanel.styles';

interface SurfacePanelProps extends ViewProps {
  /** Pads free-form content. Without it, the children are rows with dividers between them. */
  padded?: boolean;
}

export function SurfacePanel({ padded = false, style, children, ...viewProps }: SurfacePanelProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.panel, padded && styles.padded, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && !padded && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
