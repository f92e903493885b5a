import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton, HeroHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../theme/theme';
import { DetailHero } from './DetailHero';
import { useStyles } from './DetailHero.styles';

/** The scroll offset at which the hero's title has left the viewport. */
const TOOLBAR_TITLE_OFFSET = 44;

interface DetailFrameProps {
  combination: Combination;
  /** The toolbar's icon buttons. */
  actions: ReactNode;
  footer: ReactNode;
}

/** A hero that scrolls under a fixed toolbar, which then names the record. */
export function DetailFrame({
  combination,
  actions,
  footer,
  children,
}: PropsWithChildren<DetailFrameProps>) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const hasRoomForTitle = !useIsNarrowWindow() && !isLargeText;
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollScreen
      header={
        <HeroHeader style={styles.toolbar}>
          <BackButton variant="hero" />
          {isScrolled && hasRoomForTitle && (
            <View aria-hidden style={styles.toolbarTitle}>
              <AppText variant="control" color="onHero" numberOfLines={1}>
                {combination.film}
              </AppText>
              <AppText variant="caption" color="onHero" numberOfLines={1}>
                {formatDeveloperWithLetter(combination)}
              </AppText>
            </View>
          )}
          <View style={styles.actions}>{actions}</View>
        </HeroHeader>
      }
      scrollingHeader={<DetailHero combination={combination} />}
      footer={footer}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > TOOLBAR_TITLE_OFFSET)
      }
    >
      {children}
    </ScrollScreen>
  );
}
