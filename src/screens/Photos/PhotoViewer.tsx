import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import type { IconComponent } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/overlays/Overlay';
import { clamp } from '../../domain/numbers';
import type { Photo } from '../../domain/photo';
import { usePreference } from '../../hooks/usePreference';
import { GUTTER } from '../../theme/metrics';
import { buildPalette } from '../../theme/palettes';
import { type Theme, ThemeContext, useTheme } from '../../theme/theme';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

export interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  /** A button that closes the viewer and then acts on the shown photo. */
  action?: {
    icon: IconComponent;
    label: string;
    onPress: (photoId: string) => void;
  };
  onClose: () => void;
}

/** Tones are judged against a dark surround, whatever the app's theme. */
function useDarkTheme(): Theme {
  const theme = useTheme();
  const [accent] = usePreference('accent');
  return useMemo(
    () => ({ ...theme, scheme: 'dark', colors: buildPalette('dark', accent) }),
    [theme, accent],
  );
}

/** Shows one photo at a time on the whole screen, while it is mounted. */
export function PhotoViewer({
  photos,
  initialIndex,
  action,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const theme = useDarkTheme();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const listRef = useRef<FlatList<Photo>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = clamp(scrolledIndex, 0, photos.length - 1);
  const photo = photos[index];

  function runAction(photoId: string): void {
    onClose();
    action?.onPress(photoId);
  }

  return (
    <ThemeContext value={theme}>
      <Overlay
        label={t('photos.title')}
        onClose={onClose}
        style={[
          styles.viewer,
          {
            paddingTop: top,
            paddingBottom: bottom,
            backgroundColor: theme.colors.background,
          },
        ]}
      >
        <StatusBar barStyle="light-content" />
        <View style={styles.bar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          {photo && action && (
            <IconButton
              icon={action.icon}
              label={action.label}
              onPress={() => runAction(photo.id)}
            />
          )}
        </View>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
          getItemLayout={(_photos, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          contentContainerStyle={styles.fullHeight}
          renderItem={({ item }) => (
            <ScrollView
              maximumZoomScale={MAX_ZOOM_SCALE}
              showsHorizontalScrollIndicator={false}
              showsVerticalScrollIndicator={false}
              style={{ width }}
              contentContainerStyle={styles.fill}
            >
              <PhotoImage
                path={item.displayPath}
                variant="fullScreen"
                style={styles.fill}
              />
            </ScrollView>
          )}
        />
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: index - 1 })
              }
            />
            <AppText aria-live="polite" variant="label" style={styles.position}>
              {t('photos.position', {
                number: index + 1,
                total: photos.length,
              })}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              disabled={index === photos.length - 1}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: index + 1 })
              }
            />
          </View>
        )}
      </Overlay>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // A press between the controls must not reach the overlay's scrim.
  viewer: { pointerEvents: 'auto' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  fullHeight: { height: '100%' },
  fill: { flexGrow: 1 },
  position: { flex: 1, textAlign: 'center' },
});
