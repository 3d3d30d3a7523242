import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Recount } from '../../components/dose/Recount';
import { ProtocolBrief } from '../../components/dose/ProtocolBrief';
import { SourceCard } from '../../components/dose/SourceCard';
import { Working } from '../../components/dose/Working';
import { useApp } from '../../services/appContext';
import type { Calculation } from '../../utils/dosing/calculation';
import type { Rate } from '../../utils/dosing/result';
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

  const renderDetail = ({ result, request: { protocol } }: Calculation): ReactNode => {
    if (result?.kind !== 'start') return <ProtocolBrief protocol={protocol} onViewTable={viewTable} />;
    const { rate } = result;
    return (
      <>
        {rate && protocol.tiers.length > 0 && (
          <Button
            label="Adjust from this dose"
            icon="adjust"
            onPress={() => adjustFrom(rate)}
            testID="adjust-from-dose"
          />
        )}
        <SourceCard source={result.source} onViewTable={viewTable} testID="calculate-source" />
        <Working lines={result.working} idPrefix="calculate" />
        <Recount result={result} onRecount={actions.recount} />
      </>
    );
  };

  return (
    <CalculatorScreen
      title="Starting dose"
      mode="calculate"
      renderDetail={renderDetail}
      footer={<Advert />}
    />
  );
}
