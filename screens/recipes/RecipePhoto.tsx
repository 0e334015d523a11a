import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Emoji } from '../../components/Emoji';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { pickRecipeEmoji } from './recipeEmoji';

interface RecipePhotoProps {
  title: string;
  source: ImageSource | undefined;
  style: StyleProp<ViewStyle>;
}

/** Decorative. An emoji shows through until the photo loads, and when there is none. */
export function RecipePhoto({ title, source, style }: RecipePhotoProps) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Emoji symbol={pickRecipeEmoji(title)} size={48} />
      {source && <Image source={source} recyclingKey={source.cacheKey} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.panelFill },
  });
}
