import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="eyebrow" color="secondaryText" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs } });
