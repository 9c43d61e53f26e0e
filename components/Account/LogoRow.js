import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { removeLogo, uploadLogo } from '../../tools/actions/manageTeam';
import { getLogoImageRoute } from '../../tools/api/teams';
import { getTeam } from '../../tools/database/teams';
import { useMediaSource } from '../../tools/hooks/useCaptureSource';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import ListRow from '../Common/ListRow';
import { useAsyncAction } from '../Common/useAsyncAction';

const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/heic', 'image/heif'];

const LogoRow = ({ icon }) => {
  const styles = useStyles();
  const session = useSession();
  const { t } = useTranslation();
  const logoId = useDatabaseQuery(getTeam).data?.logoId;
  const source = useMediaSource({ route: logoId && getLogoImageRoute(logoId) });
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const upload = useAsyncAction(
    async () => {
      const file = await session.services.pickers.pickDocument({ mimeTypes: LOGO_MIME_TYPES });
      if (file) await uploadLogo(session, file);
    },
    { errorArea: 'account.logo' },
  );
  const removal = useAsyncAction(() => removeLogo(session));

  return (
    <>
      <ListRow
        icon={icon}
        title={t('account.logo.title')}
        subtitle={source ? t('account.logo.shown') : t('account.logo.add')}
        needsNetwork
        isLoading={upload.isPending || removal.isPending}
        onPress={source ? () => setIsMenuVisible(true) : upload.runAction}
        trailing={
          source && (
            <View style={styles.frame}>
              <Image
                accessibilityLabel={t('account.logo.current')}
                source={source}
                contentFit="contain"
                style={styles.logo}
              />
            </View>
          )
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('account.logo.title')}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: t('account.logo.replace'),
            icon: 'image-outline',
            needsNetwork: true,
            onPress: upload.runAction,
          },
          {
            label: t('account.logo.remove'),
            icon: 'trash-outline',
            isDanger: true,
            needsNetwork: true,
            onPress: removal.runAction,
          },
        ]}
      />
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  // White in both themes, as on a report page.
  frame: {
    width: 64,
    height: 40,
    padding: spacing.xs,
    backgroundColor: colors.onOverlay,
    borderColor: colors.border,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  logo: { flex: 1 },
}));

export default LogoRow;
