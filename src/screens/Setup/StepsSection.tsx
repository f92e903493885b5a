import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { LinkRow } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { useTheme } from '../../theme/theme';
import { BetweenStepsSheet } from './BetweenStepsSheet';
import { StepRow } from './StepRow';

export function StepsSection({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  // A chip has one line, which large text would overflow.
  const { isLargeText } = useTheme();
  const { betweenSteps, pourSeconds, startDelaySeconds, settings } = run.plan;
  const choice = t(`setup.between.summary.${betweenSteps}`, {
    seconds: pourSeconds,
  });
  return (
    <Section
      title={t('setup.steps.title')}
      action={
        !isLargeText && (
          <Chip
            label={choice}
            aria-label={`${t('setup.between.title')}: ${choice}`}
            icon={ChevronDown}
            onPress={openSheet}
          />
        )
      }
      footnote={
        startDelaySeconds > 0
          ? t('setup.steps.startDelay', { seconds: startDelaySeconds })
          : undefined
      }
    >
      <RowCard>
        {run.steps.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            index={index}
            isCountable={index === run.washIndex}
            isCounted={index === run.washIndex && settings.countedWash}
          />
        ))}
        {isLargeText && (
          <LinkRow
            label={t('setup.between.title')}
            description={t(`setup.between.${betweenSteps}.label`)}
            onPress={openSheet}
          />
        )}
      </RowCard>
      {isSheetOpen && (
        <BetweenStepsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
