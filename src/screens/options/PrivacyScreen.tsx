import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PointList } from '../../components/base/PointList';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useApp } from '../../services/appContext';
import { capitalize, formatCount, formatList } from '../../utils/format';
import type { Settings } from '../../utils/settings';
import type { ScreenProps } from '../navigation/routes';

// Keyed by the stored type, so that a new setting cannot go unlisted.
const STORED_SETTINGS: Record<keyof Settings, string> = {
  unitSystem: 'units',
  rounding: 'rounding',
  weightBasis: 'default weight basis',
  defaultProtocolId: 'default protocol',
  concentration: 'bag concentration',
  adConsentStatus: 'ad consent status',
  disclaimerAcceptedAt: 'when you accepted the disclaimer',
  disclaimerAppVersion: 'the app’s version at that time',
};

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const records = useStore(useApp().protocols, ({ custom, unreadable }) => custom.length + unreadable.length);
  return (
    <Screen title="Privacy" onBack={navigation.goBack} textOnly>
      <Section title="Kept on this device">
        <PointList
          points={[
            {
              icon: 'options',
              title: 'Your settings',
              text: `${capitalize(formatList(Object.values(STORED_SETTINGS)))}.`,
            },
            {
              icon: 'protocols',
              title: formatCount(records, 'custom protocol'),
              text: 'Each with its name, figures, notes, citation, the protocol it was copied from, its last edit and its check code. They are left out of device backups.',
            },
            {
              icon: 'share',
              title: 'Copies of files that you shared',
              text: 'A phone keeps them in the app’s cache until the system clears it or you erase all data.',
            },
          ]}
        />
      </Section>
      <Section title="Never kept">
        <PointList
          points={[
            {
              icon: 'clock',
              title: 'Anything about a patient',
              text: 'Weight, height, sex, rates, lab values and doses stay in memory. They are cleared by “New patient”, by closing the app, and after more than 10 minutes in the background.',
            },
          ]}
        />
      </Section>
      <Section title="Never sent">
        <PointList
          points={[
            {
              icon: 'privacy',
              title: 'Tierline collects no data and shares none',
              text: 'It has no server, accounts, analytics or crash reports, and asks for no permissions. A protocol leaves the device only when you share or print it.',
            },
          ]}
        />
      </Section>
    </Screen>
  );
}
