import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Combination } from '../../domain/combination';
import { FILM_TILE_TEXT_COLOR, getFilmTileColor } from '../../theme/palettes';
import { FONTS } from '../../theme/typography';

const WIDTH = 46;
const HEIGHT = 56;

/** Two rows of five rounded holes, as one path instead of twelve views. */
const PERFORATION_PATH = [5, 47]
  .flatMap(top =>
    [6.7, 14.3, 22, 29.7, 37.3].map(
      left => `M${left} ${top}h2q1 0 1 1v2q0 1-1 1h-2q-1 0-1-1v-2q0-1 1-1z`,
    ),
  )
  .join('');

const Perforations = memo(function PerforationsContent() {
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} style={styles.perforations}>
      <Path
        d={PERFORATION_PATH}
        fill={FILM_TILE_TEXT_COLOR}
        fillOpacity={0.7}
      />
    </Svg>
  );
});

/** A frame of film in the manufacturer's colour, showing the EI. */
export const FilmTile = memo(function FilmTileContent({
  manufacturer,
  ei,
}: Pick<Combination, 'manufacturer' | 'ei'>) {
  return (
    <View
      style={[styles.tile, { backgroundColor: getFilmTileColor(manufacturer) }]}
    >
      <Perforations />
      <Text
        allowFontScaling={false}
        style={[styles.ei, ei >= 10_000 && styles.fiveDigits]}
      >
        {ei}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: WIDTH,
    height: HEIGHT,
    justifyContent: 'center',
    borderRadius: 10,
  },
  perforations: { position: 'absolute', top: 0, left: 0 },
  ei: {
    fontFamily: FONTS.bold,
    fontSize: 13.5,
    textAlign: 'center',
    color: FILM_TILE_TEXT_COLOR,
  },
  fiveDigits: { fontSize: 11.5 },
});
