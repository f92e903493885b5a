import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import {
  FilmIllustration,
  MixingIllustration,
  NotebookIllustration,
  TankIllustration,
} from './illustrations';
import { useStyles } from './IntroScreen.styles';

const PAGES = [
  { key: 'find', Illustration: FilmIllustration },
  { key: 'prepare', Illustration: MixingIllustration },
  { key: 'run', Illustration: TankIllustration },
  { key: 'keep', Illustration: NotebookIllustration },
] as const;

export function IntroScreen({ navigation }: StackScreenProps<'Intro'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage(): void {
    setPageIndex(pageIndex + 1);
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: false });
  }

  return (
    <Screen
      header={
        <Button
          isCompact
          variant="plain"
          label={t('intro.skip')}
          onPress={navigation.goBack}
          style={[styles.skip, { marginTop: top + 8 }]}
        />
      }
      footer={
        <>
          <View
            accessible
            role="img"
            aria-label={t('intro.progress', {
              page: pageIndex + 1,
              pageCount: PAGES.length,
            })}
            style={styles.dots}
          >
            {PAGES.map(({ key }, index) => (
              <View
                key={key}
                style={[styles.dot, index === pageIndex && styles.activeDot]}
              />
            ))}
          </View>
          {pageIndex < PAGES.length - 1 ? (
            <Button label={t('intro.next')} onPress={showNextPage} />
          ) : (
            <Button
              label={t('intro.finish')}
              onPress={() => navigation.replace('Catalogue')}
            />
          )}
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {PAGES.map(({ key, Illustration }, index) => (
          <ScrollView
            key={key}
            aria-hidden={index !== pageIndex}
            style={{ width }}
            contentContainerStyle={styles.page}
          >
            <View style={styles.illustration}>
              <Illustration />
            </View>
            <AppText role="heading" variant="title" style={styles.centered}>
              {t(`intro.${key}.title`)}
            </AppText>
            <AppText
              color="secondaryText"
              style={[styles.centered, styles.message]}
            >
              {t(`intro.${key}.message`)}
            </AppText>
          </ScrollView>
        ))}
      </ScrollView>
    </Screen>
  );
}
