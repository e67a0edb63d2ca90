import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import { useFundraisingUrl } from '../../fundraising';
import type { JourneyMilestone } from '../utils/journey';
import { PostcardShareImage } from './PostcardShareImage';

interface SharePostcardButtonProps {
  milestone: JourneyMilestone;
  isOnBrand?: boolean;
}

/**
 * Shares the postcard as an image. The share sheet takes no text beside a file, and a printed link
 * cannot be tapped, so a second button then offers the link as a message.
 */
export function SharePostcardButton({
  milestone,
  isOnBrand = false,
}: SharePostcardButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const url = useFundraisingUrl();
  const imageRef = useRef<View>(null);
  const [sharedMilestoneId, setSharedMilestoneId] = useState<string>();

  async function shareImage(): Promise<void> {
    const dialogTitle = t('milestones.shareTitle', { milestone: milestone.name });
    await sharing.shareViewImage(imageRef, dialogTitle);
    setSharedMilestoneId(milestone.id);
  }

  function shareLink(): Promise<void> {
    return sharing.shareText(t('milestones.shareLinkMessage', { milestone: milestone.name, url }));
  }

  const imageShare = useAction(shareImage, { requiresNetwork: true });
  const linkShare = useAction(shareLink, { requiresNetwork: true });

  return (
    <View style={styles.buttons}>
      <ActionButton
        variant={isOnBrand ? 'accent' : 'primary'}
        icon="share-variant"
        label={t('milestones.share')}
        isLoading={imageShare.isRunning}
        onPress={imageShare.run}
      />
      {sharedMilestoneId === milestone.id && (
        <ActionButton
          variant={isOnBrand ? 'outlinedOnBrand' : 'tonal'}
          icon="link-variant"
          label={t('milestones.shareLink')}
          onPress={linkShare.run}
        />
      )}
      <PostcardShareImage ref={imageRef} milestone={milestone} fundraisingUrl={url} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.medium } });
