import { useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { RowCard } from '../../components/base/RowCard';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { ListRow } from '../../components/base/ListRow';
import { Overlay } from '../../components/base/Overlay';
import { Text } from '../../components/base/Text';
import { useApp, useSettings } from '../../services/appContext';
import type { AdConsentStatus } from '../../utils/settings';

const CONSENT_DETAILS: Record<AdConsentStatus, string> = {
  unknown: 'No choice recorded yet',
  obtained: 'Review or change your choice',
  notRequired: 'Nothing is needed',
};

interface Props {
  onOpenPrivacyPage: () => void;
  onProblem: (problem: string | null) => void;
}

export function PrivacyOptions({ onOpenPrivacyPage, onProblem }: Props): ReactNode {
  const app = useApp();
  const { adConsentStatus } = useSettings();
  const [dialog, setDialog] = useState<'noConsentNeeded' | 'erase' | null>(null);
  const close = (): void => setDialog(null);

  async function openAdPrivacy(): Promise<void> {
    if (adConsentStatus === 'notRequired') return setDialog('noConsentNeeded');
    try {
      onProblem(null);
      await app.services.ads.showPrivacyForm();
      await app.refreshAdConsent();
    } catch {
      onProblem('The ad privacy form could not be opened. Try again when you are online.');
    }
  }

  async function erase(): Promise<void> {
    close();
    const erased = await app.eraseAll();
    if (!erased.ok) onProblem(erased.message);
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="privacy"
          title="What this device keeps"
          detail="Tierline collects no data and shares none"
          onPress={onOpenPrivacyPage}
          testID="options-privacy"
        />
        <ListRow
          icon="ads"
          title="Ad privacy settings"
          detail={CONSENT_DETAILS[adConsentStatus]}
          onPress={() => void openAdPrivacy()}
          testID="options-ad-privacy"
        />
        <ListRow
          icon="delete"
          color="red"
          title="Erase all data"
          onPress={() => setDialog('erase')}
          testID="options-erase"
        />
      </RowCard>
      {dialog === 'noConsentNeeded' && (
        <Overlay
          title="Nothing to set"
          onDismiss={close}
          actions={<Button label="Close" onPress={close} testID="dialog-cancel" />}
        >
          <Text color="muted">No consent is needed here: no data about you is used for advertising.</Text>
        </Overlay>
      )}
      {dialog === 'erase' && (
        <ConfirmDialog
          title="Erase all data?"
          text="Every custom protocol and setting will be removed from this device. There is no backup, so first share any protocol that you want to keep."
          confirmLabel="Erase"
          onConfirm={() => void erase()}
          onCancel={close}
        />
      )}
    </>
  );
}
