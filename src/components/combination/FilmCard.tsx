import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Combination } from '../../domain/combination';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconComponent } from '../Icon';
import { FilmTile } from './FilmTile';

interface FilmCardProps extends Pick<Combination, 'manufacturer' | 'ei'> {
  title: string;
  subtitle: string;
  caption?: string;
  /** Shows what a press on the card does. */
  icon?: IconComponent;
}

/** Names a screen's combination. At large font scales, text replaces the tile. */
export function FilmCard({
  manufacturer,
  ei,
  title,
  subtitle,
  caption,
  icon,
}: FilmCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      {!isLargeText && <FilmTile manufacturer={manufacturer} ei={ei} />}
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        {isLargeText && (
          <AppText variant="caption">{t('catalogue.ei', { ei })}</AppText>
        )}
        <AppText variant={isLargeText ? 'caption' : 'body'}>{subtitle}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {icon && <Icon icon={icon} size={18} color="secondaryText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  texts: { flex: 1 },
});
