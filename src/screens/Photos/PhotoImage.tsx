import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { selectIsConnected } from '../../redux/slices/appSlice';
import { createStylesHook } from '../../theme/theme';

interface PhotoImageProps {
  /** Relative to the API's address. */
  path: string;
  /** A `thumbnail` has no room for text, and only `fullScreen` for a button. */
  variant: 'thumbnail' | 'tile' | 'fullScreen';
  style?: StyleProp<ViewStyle>;
}

/** A photo from the server, or a placeholder that says why it is missing. */
export function PhotoImage({ path, variant, style }: PhotoImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl } = useEnvironment().config;
  const isConnected = useAppSelector(selectIsConnected);
  // A failed image is requested again after a reconnect or in a recycled row.
  const requestKey = `${path} ${isConnected}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const [loadedPath, setLoadedPath] = useState<string>();
  const isFullScreen = variant === 'fullScreen';
  const iconSize = isFullScreen ? 40 : 22;
  const frameStyle = [styles.frame, !isFullScreen && styles.filled, style];

  if (failedRequestKey === requestKey) {
    return (
      <View style={frameStyle}>
        <Icon
          icon={isConnected ? ImageOff : CloudOff}
          size={iconSize}
          color="secondaryText"
        />
        {variant !== 'thumbnail' && (
          <AppText
            variant={isFullScreen ? 'body' : 'tag'}
            style={styles.message}
          >
            {t(isConnected ? 'photos.loadFailed' : 'common.offline')}
          </AppText>
        )}
        {isFullScreen && isConnected && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => setFailedRequestKey(undefined)}
          />
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={frameStyle}>
      {loadedPath !== path && (
        <Icon icon={ImageIcon} size={iconSize} color="secondaryText" />
      )}
      <Image
        key={path}
        accessibilityIgnoresInvertColors
        source={{ uri: apiUrl + path }}
        resizeMode={isFullScreen ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
        onLoad={() => {
          setLoadedPath(path);
          setFailedRequestKey(undefined);
        }}
        onError={() => setFailedRequestKey(requestKey)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 14,
      overflow: 'hidden',
    },
    filled: { gap: 4, backgroundColor: colors.track },
    message: { paddingHorizontal: 6, textAlign: 'center' },
  }),
);
