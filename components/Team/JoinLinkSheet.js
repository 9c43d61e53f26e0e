import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import CopyField from '../Common/CopyField';
import OnlineButton from '../Common/OnlineButton';
import Sheet from '../Common/Sheet';
import { useShareText } from '../Sharing/useShareText';
import QrCode from './QrCode';
import RevokeInviteSheet from './RevokeInviteSheet';
import { describeInvite } from './describeInvite';

const MAX_CODE_SIZE = 200;

const JoinLinkSheet = ({ invite, teamName, onClose }) => {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const shareText = useShareText();
  const codeSize = Math.min(MAX_CODE_SIZE, useWindowDimensions().height / 4);
  const [isRevoking, setIsRevoking] = useState(false);
  const shareLink = () => shareText(t('team.link.shareText', { teamName, url: invite.url }));

  if (isRevoking) return <RevokeInviteSheet invite={invite} onClose={onClose} />;
  return (
    <Sheet
      isVisible
      title={t('team.joinLink')}
      subtitle={describeInvite(invite, translator)}
      onClose={onClose}
      footer={
        <>
          <Button icon="share-outline" label={t('team.link.share')} onPress={shareLink} />
          <OnlineButton
            variant="danger"
            label={t('team.link.revoke')}
            onPress={() => setIsRevoking(true)}
          />
        </>
      }
    >
      <View accessible role="img" aria-label={t('team.link.qrCode')} style={styles.code}>
        <QrCode value={invite.url} size={codeSize} />
      </View>
      <AppText variant="detail" isCentered>
        {t('team.link.hint')}
      </AppText>
      <CopyField text={invite.url} />
    </Sheet>
  );
};

const useStyles = createThemedStyles((colors) => ({
  code: {
    alignSelf: 'center',
    padding: spacing.lg,
    backgroundColor: colors.onOverlay,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
}));

export default JoinLinkSheet;
