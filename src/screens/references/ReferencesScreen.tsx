import type { ReactNode } from 'react';
import { RowCard } from '../../components/base/RowCard';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { BUILT_INS } from '../../services/builtIns';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import { LABS } from '../../utils/labs';
import type { Protocol } from '../../utils/protocol/schema';
import { startInWords, targetInWords } from '../../utils/wording/protocol';
import { Advert } from '../Advert';
import type { ScreenProps } from '../navigation/routes';

const hasTiers = (protocol: Protocol): boolean => protocol.tiers.length > 0;

export function ReferencesScreen({ navigation }: ScreenProps<'References'>): ReactNode {
  const row = (
    { id, publication }: Protocol,
    title: string,
    figures: string,
    idPrefix: string = 'reference',
  ): ReactNode => (
    <ListRow
      key={id}
      title={title}
      detail={`${figures}\n${publication?.tag}`}
      onPress={() => navigation.navigate('Reference', { id })}
      testID={`${idPrefix}-${id}`}
    />
  );
  // Four of the starting doses are the Anti-Xa protocols' own, listed again by indication.
  const starts = BUILT_INS.filter((protocol) => protocol.labType === 'antiXa' || !hasTiers(protocol));
  return (
    <Screen title="References">
      {(['aPTT', 'antiXa'] as const).map((labType) => (
        <Section key={labType} title={LABS[labType].name}>
          <RowCard>
            {BUILT_INS.filter((protocol) => protocol.labType === labType && hasTiers(protocol)).map(
              (protocol) => row(protocol, protocol.name, `Target ${targetInWords(protocol)}`),
            )}
          </RowCard>
        </Section>
      ))}
      <Section title="Starting doses">
        <RowCard>
          {starts.map((protocol) =>
            row(
              protocol,
              protocol.indication,
              keepUnitsAttached(startInWords(protocol)),
              hasTiers(protocol) ? 'start-of' : undefined,
            ),
          )}
        </RowCard>
      </Section>
      <Advert />
    </Screen>
  );
}
