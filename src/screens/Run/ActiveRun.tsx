import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import type { ActiveSession } from '../../domain/timer/session';
import { Dial } from './Dial';
import { EndRunDialog } from './EndRunDialog';
import { RunControls } from './RunControls';
import { RunHeader } from './RunHeader';
import { RunNotice } from './RunNotice';
import { RunOutlook } from './RunOutlook';
import { RunProgress } from './RunProgress';
import { StepCountdown } from './StepCountdown';
import { StepHeading } from './StepHeading';
import { StepTimeline } from './StepTimeline';
import { useRunLayout } from './useRunLayout';
import { type Notice, useRunNotice } from './useRunNotice';
import { useTouchLock } from './useTouchLock';

type Details = Omit<Notice, 'icon'>;

function DetailsDialog({
  details: { title, message, fix },
  onClose,
}: {
  details: Details;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {fix && (
        <Button
          label={fix.label}
          onPress={() => {
            onClose();
            fix.onPress();
          }}
        />
      )}
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

/** Renders on a transition only: each countdown below ticks by itself. */
export function ActiveRun({ session }: { session: ActiveSession }) {
  const { top, bottom } = useSafeAreaInsets();
  const { contentWidth, gap, isCompact } = useRunLayout();
  const touchLock = useTouchLock();
  const notice = useRunNotice();
  // On a small screen, a notice leaves room only for the essentials.
  const hasSpareRoom = !(isCompact && notice);
  const [dialog, setDialog] = useState<'end' | Details | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <View
        aria-hidden={dialog !== null}
        style={[
          styles.content,
          {
            width: contentWidth,
            gap,
            marginTop: top,
            marginBottom: bottom + gap,
          },
        ]}
      >
        <RunHeader
          session={session}
          touchLock={touchLock}
          onEnd={() => setDialog('end')}
        />
        <RunProgress session={session} />
        {notice && (
          <RunNotice
            icon={notice.icon}
            text={notice.title}
            disabled={touchLock.isLocked}
            onPress={() => setDialog(notice)}
          />
        )}
        <StepHeading
          session={session}
          isLocked={touchLock.isLocked}
          onOpenNote={setDialog}
        />
        <StepCountdown session={session} isScalable={hasSpareRoom} />
        {hasSpareRoom && <StepTimeline session={session} />}
        <Dial session={session} />
        <RunOutlook session={session} />
        <RunControls progress={session.progress} touchLock={touchLock} />
      </View>
      {dialog === 'end' && (
        <EndRunDialog session={session} onClose={closeDialog} />
      )}
      {dialog !== null && dialog !== 'end' && (
        <DetailsDialog details={dialog} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignSelf: 'center' } });
