import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import type { Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

/** A card of rows with rules between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles(createStyles);
  return (
    <View style={layout.column}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card isFlush>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ divided: { borderTopWidth: 1, borderColor: colors.border } });
}
