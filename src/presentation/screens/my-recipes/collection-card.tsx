import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CollectionWithRecipes } from '@domain/collections/collection-list';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { formatCount } from '@domain/text/format-count';
import { Card } from '@presentation/components/base/card';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { CollectionMenu } from '@presentation/components/collections/collection-menu';
import { RecipeThumbnail } from '@presentation/components/recipes/recipe-thumbnail';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

function CoverTile({ recipe }: { recipe: PersonalRecipe | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {recipe !== undefined && <RecipeThumbnail recipe={recipe} style={styles.thumbnail} />}
    </View>
  );
}

export function CollectionCard({ collection, recipes }: CollectionWithRecipes): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const countText = formatCount(recipes.length, 'recipe');
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${collection.name}, ${countText}`}
        onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
        style={styles.content}
      >
        <View style={styles.coverRow}>
          <CoverTile recipe={recipes[0]} />
          <CoverTile recipe={recipes[1]} />
        </View>
        <View style={styles.coverRow}>
          <CoverTile recipe={recipes[2]} />
          <CoverTile recipe={recipes[3]} />
        </View>
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {collection.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <CollectionMenu collection={collection} buttonVariant="plain" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  coverRow: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, aspectRatio: 1, borderRadius: RADII.field, backgroundColor: colors.background },
  thumbnail: { width: '100%' },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: SPACING.xs },
  menu: { position: 'absolute', right: 0, bottom: 0 },
}));
