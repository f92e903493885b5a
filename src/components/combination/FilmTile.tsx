import { StyleSheet, Text, View } from 'react-native';
import type { Combination } from '../../domain/combination';
import { FILM_TILE_TEXT_COLOR, getFilmTileColor } from '../../theme/palettes';
import { FONTS } from '../../theme/typography';

const PERFORATION_KEYS = [0, 1, 2, 3, 4];

/** A frame of film in the manufacturer's colour, showing the EI. */
export function FilmTile({
  manufacturer,
  ei,
}: Pick<Combination, 'manufacturer' | 'ei'>) {
  const perforations = (
    <View style={styles.perforations}>
      {PERFORATION_KEYS.map(key => (
        <View key={key} style={styles.perforation} />
      ))}
    </View>
  );
  return (
    <View
      style={[styles.tile, { backgroundColor: getFilmTileColor(manufacturer) }]}
    >
      {perforations}
      <Text allowFontScaling={false} style={styles.ei}>
        {ei}
      </Text>
      {perforations}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 56,
    justifyContent: 'space-between',
    paddingVertical: 5,
    borderRadius: 10,
  },
  perforations: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 2,
    opacity: 0.7,
  },
  perforation: {
    width: 4,
    height: 4,
    borderRadius: 1,
    backgroundColor: FILM_TILE_TEXT_COLOR,
  },
  ei: {
    fontFamily: FONTS.bold,
    fontSize: 13.5,
    textAlign: 'center',
    color: FILM_TILE_TEXT_COLOR,
  },
});
