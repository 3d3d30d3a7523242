import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/base/Card';
import { DisclaimerText } from '../../components/base/DisclaimerText';
import { FactList } from '../../components/base/FactList';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useApp } from '../../services/appContext';
import { BUILT_INS, builtInsAwaitingReview } from '../../services/builtIns';
import { formatList } from '../../utils/format';
import type { ScreenProps } from '../navigation/routes';
import { DosingDefaults } from './DosingDefaults';
import { PrivacyOptions } from './PrivacyOptions';

const UNSAVED = 'Your settings could not be stored. They apply until Tierline closes.';

export function OptionsScreen({ navigation }: ScreenProps<'Options'>): ReactNode {
  const { settings, services } = useApp();
  const unsaved = useStore(settings, (state) => state.unsaved);
  const [problem, setProblem] = useState<string | null>(null);
  const text = problem ?? (unsaved ? UNSAVED : null);
  const tableVersions = [...new Set(BUILT_INS.map(({ publication }) => String(publication?.tableVersion)))];
  const versions = [
    { label: 'Tierline', value: `Version ${services.appVersion}` },
    { label: 'Built-in tables', value: `Version ${formatList(tableVersions)}` },
  ];
  return (
    <Screen wide title="Options" message={text === null ? null : { tint: 'red', text }}>
      <Panes
        first={
          <>
            <Section title="Dosing">
              <DosingDefaults />
            </Section>
            <Section title="Privacy">
              <PrivacyOptions
                onOpenPrivacyPage={() => navigation.navigate('Privacy')}
                onProblem={setProblem}
              />
            </Section>
          </>
        }
        second={
          <>
            <Section title="Disclaimer">
              <DisclaimerText tablesUnchecked={builtInsAwaitingReview().length > 0} />
            </Section>
            <Section title="About">
              <Card testID="options-versions">
                <FactList facts={versions} />
              </Card>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
