import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { LinkRow, type RowProps } from '../../components/rows/Row';
import { BackupSizeError, FileError } from '../../domain/backup/fileError';
import { useEnvironment } from '../../hooks/useEnvironment';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { useTheme } from '../../theme/theme';

function describeFileError(t: TFunction, { code, details }: FileError): string {
  const { limit, rowNumber, headers = [], missingColumns = [] } = details;
  return t(`backup.fileErrors.${code}`, {
    limit,
    rowNumber,
    columns: [
      ...headers,
      ...missingColumns.map(name => t(`backup.columns.${name}`)),
    ].join(', '),
  });
}

function describeFailure(t: TFunction, error: unknown) {
  if (error instanceof FileError) {
    return { title: t('backup.refused'), message: describeFileError(t, error) };
  }
  return {
    title: t('backup.notSaved.title'),
    message:
      error instanceof BackupSizeError
        ? t('backup.notSaved.tooLarge', { limit: error.maxMegabytes })
        : t('backup.notSaved.message'),
  };
}

interface FileActionProps {
  /** Reads or saves a file. A rejection is shown in a dialog. */
  action: () => Promise<void>;
  renderControl: (runAction: () => void, isBusy: boolean) => ReactNode;
}

export function FileAction({ action, renderControl }: FileActionProps) {
  const { t } = useTranslation();
  const { clock } = useEnvironment().services;
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ title: string; message: string }>();
  const dismissFailure = () => setFailure(undefined);

  async function runAction(): Promise<void> {
    setIsBusy(true);
    // A large file blocks the JavaScript thread, so the spinner renders first.
    await yieldToEventLoop(clock);
    try {
      await action();
    } catch (error) {
      setFailure(describeFailure(t, error));
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      {renderControl(runAction, isBusy)}
      {failure && (
        <Dialog {...failure} onClose={dismissFailure}>
          <Button label={t('common.close')} onPress={dismissFailure} />
        </Dialog>
      )}
    </>
  );
}

type FileActionRowProps = RowProps &
  Pick<FileActionProps, 'action'> & { disabled?: boolean };

export function FileActionRow({
  action,
  disabled = false,
  ...rowProps
}: FileActionRowProps) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  return (
    <FileAction
      action={action}
      renderControl={(runAction, isBusy) => (
        <LinkRow
          {...rowProps}
          {...((disabled || isBusy) && { trailing: isBusy && spinner })}
          disabled={disabled || isBusy}
          onPress={runAction}
        />
      )}
    />
  );
}
