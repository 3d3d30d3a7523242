import { useCallback, type ReactNode } from 'react';
import { Button, ButtonSpace } from '../../components/base/Button';
import { Recount } from '../../components/dose/Recount';
import { ProtocolBrief } from '../../components/dose/ProtocolBrief';
import { SourceCard } from '../../components/dose/SourceCard';
import { Working } from '../../components/dose/Working';
import { Afterwards } from '../../components/layout/Afterwards';
import { useTheme } from '../../components/theme/theme';
import { useApp } from '../../services/appContext';
import type { Calculation } from '../../utils/dosing/calculation';
import type { Rate } from '../../utils/dosing/result';
import { sourceOf } from '../../utils/protocol/source';
import { Advert } from '../Advert';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorScreen } from './CalculatorScreen';

export function CalculateScreen({ navigation }: ScreenProps<'Calculate'>): ReactNode {
  const { actions } = useApp().patient.getState();
  const viewTable = useCallback((id: string) => navigation.navigate('Reference', { id }), [navigation]);

  const adjustFrom = (rate: Rate): void => {
    actions.carryRate(rate.unitsPerHour);
    navigation.navigate('adjust');
  };

  const hasOwnPane = useTheme().room === 'double';
  const renderBrief = ({ result, request }: Calculation): ReactNode =>
    (hasOwnPane || !result) && <ProtocolBrief protocol={request.protocol} />;

  const renderDetail = ({ result, request: { protocol } }: Calculation): ReactNode => {
    const rate = result?.kind === 'start' && protocol.tiers.length > 0 && result.rate;
    return (
      <>
        {rate && (
          <Afterwards meanwhile={<ButtonSpace />}>
            <Button
              label="Adjust from this dose"
              icon="next"
              onPress={() => adjustFrom(rate)}
              testID="adjust-from-dose"
            />
          </Afterwards>
        )}
        <SourceCard
          source={result?.source ?? sourceOf(protocol)}
          onViewTable={viewTable}
          testID={result ? 'calculate-source' : 'brief-source'}
        />
        {result && (
          <Afterwards>
            <Working lines={result.working} idPrefix="calculate" />
            <Recount result={result} onRecount={actions.recount} />
          </Afterwards>
        )}
      </>
    );
  };

  return (
    <CalculatorScreen
      title="Starting dose"
      mode="calculate"
      renderProtocol={renderBrief}
      renderDetail={renderDetail}
      footer={<Advert />}
    />
  );
}
