import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Star from 'lucide-react-native/icons/star';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import type { SignInReason } from '../../redux/slices/accountSlice';
import { Explanation } from './Explanation';

const REASON_ICONS: Record<SignInReason, IconComponent> = {
  sync: CloudUpload,
  share: Users,
  rate: Star,
  report: Flag,
  expired: KeyRound,
  deleted: UserRoundX,
};

export function ReasonExplanation({ reason }: { reason: SignInReason }) {
  const { t } = useTranslation();
  return (
    <Explanation
      icon={REASON_ICONS[reason]}
      title={t(`account.reasons.${reason}.title`)}
      message={t(`account.reasons.${reason}.message`)}
    />
  );
}
