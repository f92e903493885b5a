import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { showToast } from '../../components/overlays/toast';
import { LinkRow } from '../../components/rows/Row';
import type { Combination } from '../../domain/combination';
import { buildCombinationLink } from '../../domain/combinationLink';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { selectIsRetired } from '../../redux/catalogue/selectors';
import { selectSchemesForRecord } from '../../redux/library/selectors';
import { selectIsWithdrawn } from '../../redux/slices/communitySlice';
import { selectPendingShare } from '../../redux/sync/syncSelectors';
import type { RootState } from '../../redux/types';
import { formatRecipeSummary, formatRecipeText } from './formatRecipeText';

interface SendButtonProps {
  combination: Combination;
  /** The server's public link, when it has sent one. */
  shareUrl?: string;
}

/** True when the server shows the record to anyone, and will go on doing so. */
function selectIsPublic(state: RootState, combination: Combination): boolean {
  return combination.source === 'catalogue'
    ? !selectIsRetired(state, combination)
    : combination.shared &&
        !selectIsWithdrawn(state, combination.id) &&
        selectPendingShare(state, combination.id) !== false;
}

/** Hands a link, or a private record's text, to the system's share sheet. */
export function SendButton({ combination, shareUrl }: SendButtonProps) {
  const { t } = useTranslation();
  const { services, config } = useEnvironment();
  const formatters = useFormatters();
  const schemesById = useAppSelector(state =>
    selectSchemesForRecord(state, combination.id),
  );
  const [defaultSteps] = usePreference('defaultSteps');
  const isPublic = useAppSelector(state => selectIsPublic(state, combination));
  const kind = isPublic ? 'link' : 'text';

  async function sendRecipe(): Promise<void> {
    const context = { t, formatters, schemesById, defaultSteps };
    const url = shareUrl ?? buildCombinationLink(config.apiUrl, combination.id);
    const text = isPublic
      ? `${formatRecipeSummary(combination, context)}\n${url}`
      : formatRecipeText(combination, context);
    try {
      await services.sharing.shareText(text);
    } catch {
      showToast({ isError: true, message: t('photos.send.failed') });
    }
  }

  return (
    <RowCard>
      <LinkRow
        icon={Send}
        label={t(`photos.send.${kind}.action`)}
        description={t(`photos.send.${kind}.description`)}
        onPress={sendRecipe}
      />
    </RowCard>
  );
}
