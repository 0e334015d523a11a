import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import { layout } from '../../constants/layout';

/** A heading over cards. It draws nothing when it has none. */
export function SourceSection({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={layout.column}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}
